import type { ReactNode } from 'react';
import { useRequestBluetoothAccess } from '@/hooks/health/useBluetoothAccess';
import { useServices } from '@/hooks/useServices';
import type { BluetoothAccess } from '@/ports/health';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

type BlockedAccess = Exclude<BluetoothAccess, 'granted'>;

const TEXTS: Record<BlockedAccess, { title: string; message: string }> = {
  undetermined: {
    title: 'Run with live heart rate',
    message: 'Pair a Bluetooth chest strap or armband to see your heart rate and zone as you run.',
  },
  denied: {
    title: "Bluetooth isn't allowed",
    message: 'To find your sensor, allow Bluetooth or Nearby devices for Farstride in Settings.',
  },
  powered_off: {
    title: 'Bluetooth is off',
    message: "Switch on Bluetooth in your phone's quick settings. Farstride then carries on by itself.",
  },
  unsupported: {
    title: 'No Bluetooth on this device',
    message: 'Your runs still get a heart rate afterwards when your watch saves one to your health data.',
  },
};

export function BluetoothBlockedState({ access }: { access: BlockedAccess }): ReactNode {
  const { system } = useServices().adapters;
  const requestAccess = useRequestBluetoothAccess();
  return (
    <EmptyState icon="bluetooth" tone={access === 'undetermined' ? 'accent' : 'warning'} {...TEXTS[access]}>
      {access === 'undetermined' && (
        <Button
          label="Allow Bluetooth"
          isLoading={requestAccess.isPending}
          onPress={() => requestAccess.mutate()}
        />
      )}
      {access === 'denied' && <Button label="Open settings" onPress={() => void system.openSettings()} />}
    </EmptyState>
  );
}
