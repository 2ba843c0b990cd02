import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

/** The content of each open sheet by id, in the order of opening. */
export const portalStore = createStore<{ portals: ReadonlyMap<string, ReactNode> }>(() => ({
  portals: new Map(),
}));

export function setPortal(id: string, content: ReactNode): void {
  portalStore.setState(({ portals }) => ({ portals: new Map(portals).set(id, content) }));
}

export function removePortal(id: string): void {
  const portals = new Map(portalStore.getState().portals);
  portals.delete(id);
  portalStore.setState({ portals });
}
