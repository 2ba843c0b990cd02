import type { ReactNode } from 'react';
import { BluetoothBlockedState } from '@/components/sensor/BluetoothBlockedState';
import { PairedSensor } from '@/components/sensor/PairedSensor';
import { SensorScanner } from '@/components/sensor/SensorScanner';
import { BackBar } from '@/components/ui/BackBar';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useBluetoothAccess } from '@/hooks/health/useBluetoothAccess';
import { usePreference } from '@/hooks/useSettings';

export default function HeartRateSensorScreen(): ReactNode {
  const accessQuery = useBluetoothAccess();
  const [sensor, setSensor] = usePreference('heartRateSensor');

  return (
    <ScrollScreen
      topBar={<BackBar />}
      footer={sensor && <Button label="Forget sensor" variant="neutral" onPress={() => setSensor(null)} />}
    >
      <Header overline="Settings" title="Heart-rate sensor" />
      <QueryState query={accessQuery} errorTitle="Couldn't check Bluetooth" skeletonHeights={[260]}>
        {(access) => {
          if (access !== 'granted') return <BluetoothBlockedState access={access} />;
          return sensor ? <PairedSensor name={sensor.name} /> : <SensorScanner onSelect={setSensor} />;
        }}
      </QueryState>
    </ScrollScreen>
  );
}
