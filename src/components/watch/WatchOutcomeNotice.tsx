import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSelectedWatch } from '@/hooks/health/useDeviceStatusTexts';
import type { WatchSendOutcome } from '@/hooks/health/useSendToWatch';
import { useServices } from '@/hooks/useServices';
import type { WatchKind } from '@/ports/health';
import { Notice } from '../ui/Notice';

/** Each states what the phone did and what is left to do, because no path confirms the delivery. */
const HANDOVER_MESSAGES: Record<WatchKind, string> = {
  apple: 'Workout file handed to the share sheet. Open it on this iPhone to add it to your Apple Watch.',
  garmin: 'Workout file handed to the share sheet. Copy it over USB to Garmin/NewFiles on your watch.',
  other: "Workout posted as a notification. Your watch shows it if it mirrors this phone's notifications.",
};

/** Shows the outcome of `useSendToWatch`, with the action that resolves it. */
export function WatchOutcomeNotice({ outcome }: { outcome: WatchSendOutcome | null }): ReactNode {
  const { system } = useServices().adapters;
  const watch = useSelectedWatch();

  switch (outcome) {
    case null:
      return null;
    case 'handed_over':
      return watch && <Notice icon="watch" tone="accent" message={HANDOVER_MESSAGES[watch]} />;
    case 'not_paired':
      return (
        <Notice
          icon="watch"
          tone="warning"
          message="No watch is paired."
          action={{ label: 'Choose watch', onPress: () => router.navigate('/watch') }}
        />
      );
    case 'notifications_denied':
      return (
        <Notice
          icon="notifications-off"
          tone="warning"
          message="Notifications are off, so nothing was sent."
          action={{ label: 'Open settings', onPress: () => void system.openSettings() }}
        />
      );
    case 'failed':
      return <Notice icon="alert-circle" tone="danger" message="Couldn't send the workout. Try again." />;
  }
}
