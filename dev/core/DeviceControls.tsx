import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { useEffect, useState, type ReactNode } from 'react';
import { formatLongDate, formatTimeOfDay } from '@/utils/formatDate';
import { ButtonRow, PanelSection, StoreSelect } from '../panel/controls';
import { advanceClock, deviceStore, simulatedClock } from './device';

const HOUR_MS = 3_600_000;

function advanceToNextMorning(): void {
  const now = simulatedClock.now();
  advanceClock(set(addDays(now, 1), { hours: 7, minutes: 0, seconds: 0 }).getTime() - now);
}

export function DeviceControls(): ReactNode {
  const [now, setNow] = useState(simulatedClock.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(simulatedClock.now()), 500);
    return () => clearInterval(timer);
  }, []);

  return (
    <PanelSection title="Phone">
      <StoreSelect
        label="Network"
        store={deviceStore}
        field="network"
        options={{ 'Wi-Fi': 'wifi', 'Mobile data': 'mobile', Offline: 'offline' }}
      />
      <StoreSelect
        label="Storage"
        store={deviceStore}
        field="storage"
        options={{ Working: 'working', Slow: 'slow', Failing: 'failing' }}
      />
      <StoreSelect
        label="App state"
        store={deviceStore}
        field="isForeground"
        options={{ Foreground: true, Background: false }}
      />
      <p>
        Clock <output>{`${formatLongDate(now)}, ${formatTimeOfDay(now)}`}</output>
      </p>
      <ButtonRow
        actions={{
          '+2 hours': () => advanceClock(2 * HOUR_MS),
          'Next morning': advanceToNextMorning,
          'Real time': () => deviceStore.setState({ clockOffsetMs: 0 }),
        }}
      />
    </PanelSection>
  );
}
