import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { requestConfirmation } from '@/store/dialogStore';
import { navigateBack } from '../useBackNavigation';

/**
 * Asks before any navigation removes the screen with unsaved work, including Android's back button and the
 * iOS swipe. Returns a function that leaves without asking.
 */
export function useLeaveGuard(hasUnsavedWork: boolean, message: string): () => void {
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(hasUnsavedWork && !isLeaving, async ({ repeat }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave without saving?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsLeaving(true);
    repeat();
  });

  return () => {
    setIsLeaving(true);
    disablePrevention();
    navigateBack();
  };
}
