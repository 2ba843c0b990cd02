import { useIsFocused } from 'expo-router';
import { Fragment, useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { portalStore, removePortal, setPortal } from '@/store/portalStore';

/**
 * Renders `children` in `PortalHost`, above the tab bar, while its screen is focused. Native modals are
 * avoided because they lose the theme variables and the gesture root, and would cover dialogs and toasts.
 */
export function Portal({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() && <PortalEntry>{children}</PortalEntry>;
}

function PortalEntry({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  useLayoutEffect(() => setPortal(id, children), [id, children]);
  useLayoutEffect(() => () => removePortal(id), [id]);
  return null;
}

export function PortalHost(): ReactNode {
  const portals = useStore(portalStore, (state) => state.portals);
  return [...portals].map(([id, content]) => <Fragment key={id}>{content}</Fragment>);
}
