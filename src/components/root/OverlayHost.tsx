import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { dialogStore } from '@/store/dialogStore';
import { portalStore } from '@/store/portalStore';
import { DialogHost } from '../ui/DialogHost';
import { PortalHost } from '../ui/Portal';
import { ToastHost } from '../ui/ToastHost';

/** Stacks screens, sheets, the dialog and the toast, and hides covered layers from screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const hasSheet = useStore(portalStore, (state) => state.portals.size > 0);
  const hasDialog = useStore(dialogStore, (state) => state.dialog !== null);
  return (
    <>
      <View aria-hidden={hasDialog} collapsable={false} className="flex-1">
        <View aria-hidden={hasSheet} collapsable={false} className="flex-1">
          {children}
        </View>
        <PortalHost />
      </View>
      <DialogHost />
      <ToastHost />
    </>
  );
}
