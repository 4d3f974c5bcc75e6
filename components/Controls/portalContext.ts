import {createContext, type ReactNode} from 'react';

export interface PortalRegistry {
  setContent(portalId: string, content: ReactNode): void;
  removeContent(portalId: string): void;
}

/** True while a removed portal's content stays mounted for its exit animation. */
export const PortalExitContext = createContext(false);

export const PortalContext = createContext<PortalRegistry | null>(null);
