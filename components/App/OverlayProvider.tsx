import type {ReactNode} from 'react';

interface Props {
  children: ReactNode;
}

export function OverlayProvider({children}: Props) {
  return children;
}
