import {useContext, useId, useLayoutEffect, type ReactNode} from 'react';
import {PortalContext} from './portalContext';

interface Props {
  children: ReactNode;
}

/** Renders `children` in the PortalHost, where they see only the contexts above that host. */
export function Portal({children}: Props) {
  const registry = useContext(PortalContext);
  if (!registry) {
    throw new Error('Portal requires a PortalHost ancestor');
  }
  const portalId = useId();
  useLayoutEffect(
    () => registry.setContent(portalId, children),
    [registry, portalId, children],
  );
  useLayoutEffect(
    () => () => registry.removeContent(portalId),
    [registry, portalId],
  );
  return null;
}
