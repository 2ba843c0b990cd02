import type { ReactNode } from 'react';
import { useSensorScan } from '@/hooks/health/useSensorScan';
import type { SensorDevice } from '@/ports/health';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

const WAKE_UP_HINT = 'Put your sensor on to wake it up. On a watch, switch on heart-rate broadcasting.';

const EMPTY_STATES = {
  scanning: { title: 'Looking for sensors', message: WAKE_UP_HINT, tone: 'accent' },
  finished: { title: 'No sensors found', message: WAKE_UP_HINT, tone: 'warning' },
  failed: {
    title: "Couldn't scan",
    message: 'Switch Bluetooth off and on, then scan again.',
    tone: 'danger',
  },
} as const;

export function SensorScanner({ onSelect }: { onSelect: (device: SensorDevice) => void }): ReactNode {
  const { status, devices, restartScan } = useSensorScan();
  const isScanning = status === 'scanning';
  const scanButton = (
    <Button
      label={isScanning ? 'Scanning' : 'Scan again'}
      icon="refresh"
      variant={isScanning || devices.length > 0 ? 'neutral' : 'accent'}
      isLoading={isScanning}
      onPress={restartScan}
    />
  );

  if (devices.length === 0) {
    return (
      <EmptyState icon="heart" {...EMPTY_STATES[status]}>
        {scanButton}
      </EmptyState>
    );
  }

  return (
    <Section title="Sensors nearby">
      <RowGroup>
        {devices.map((device) => (
          <ListRow
            key={device.id}
            icon="heart"
            label={device.name}
            trailing={
              <AppText variant="chip" tone="accent">
                Pair
              </AppText>
            }
            onPress={() => onSelect(device)}
          />
        ))}
      </RowGroup>
      <Notice message={`Yours isn't listed? ${WAKE_UP_HINT}`} />
      {scanButton}
    </Section>
  );
}
