import {createContext, type ReactNode} from 'react';

export interface PortalRegistry {
  setContent(portalId: string, content: ReactNode): void;
  removeContent(portalId: string): void;
}

export const PortalContext = createContext<PortalRegistry | null>(null);
