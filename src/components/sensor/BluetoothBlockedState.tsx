import type { ReactNode } from 'react';
import { useResolveBluetoothAccess } from '@/hooks/health/useBluetoothAccess';
import type { BluetoothAccess } from '@/ports/health';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

type BlockedAccess = Exclude<BluetoothAccess, 'granted'>;

const TEXTS: Record<BlockedAccess, { title: string; message: string; actionLabel?: string }> = {
  undetermined: {
    title: 'Run with live heart rate',
    message: 'Pair a Bluetooth chest strap or armband to see your heart rate and zone as you run.',
    actionLabel: 'Allow Bluetooth',
  },
  denied: {
    title: "Bluetooth isn't allowed",
    message: 'To find your sensor, allow Bluetooth or Nearby devices for Farstride in Settings.',
    actionLabel: 'Open settings',
  },
  powered_off: {
    title: 'Bluetooth is off',
    message: 'Farstride needs Bluetooth to reach your sensor.',
    actionLabel: 'Turn on Bluetooth',
  },
  unsupported: {
    title: 'No Bluetooth on this device',
    message: 'Your runs still get a heart rate afterwards when your watch saves one to your health data.',
  },
};

export function BluetoothBlockedState({ access }: { access: BlockedAccess }): ReactNode {
  const resolveAccess = useResolveBluetoothAccess(access);
  const { title, message, actionLabel } = TEXTS[access];
  return (
    <EmptyState
      icon="bluetooth"
      tone={access === 'undetermined' ? 'accent' : 'warning'}
      title={title}
      message={message}
    >
      {actionLabel !== undefined && (
        <Button
          label={actionLabel}
          isLoading={resolveAccess.isPending}
          onPress={() => resolveAccess.mutate()}
        />
      )}
    </EmptyState>
  );
}
