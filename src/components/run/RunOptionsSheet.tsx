import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDeviceStatusTexts } from '@/hooks/health/useDeviceStatusTexts';
import { usePreference, useProfileSetting } from '@/hooks/useSettings';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/Switch';

export function RunOptionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [keepScreenOn, setKeepScreenOn] = usePreference('keepScreenOn');
  const [gpsMode, setGpsMode] = useProfileSetting('gpsMode');
  const { sensorStatusText } = useDeviceStatusTexts();

  return (
    <Sheet title="Run options" onClose={onClose}>
      <RowGroup>
        <SwitchRow
          icon="sunny"
          tone="warning"
          label="Keep screen on"
          description="Cues also play with the screen off"
          value={keepScreenOn}
          onChange={setKeepScreenOn}
        />
        <SwitchRow
          icon="battery-half"
          label="Battery saver"
          description="A position about every 5 seconds"
          value={gpsMode === 'saver'}
          onChange={(isSaver) => setGpsMode(isSaver ? 'saver' : 'high')}
        />
        <ListRow
          icon="heart"
          tone="danger"
          label="Heart-rate sensor"
          value={sensorStatusText}
          onPress={() => router.navigate('/heart-rate-sensor')}
        />
        <ListRow icon="mic" tone="info" label="Podcasts" onPress={() => router.navigate('/podcasts')} />
      </RowGroup>
    </Sheet>
  );
}
