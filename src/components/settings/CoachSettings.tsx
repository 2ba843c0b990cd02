import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDeviceStatusTexts } from '@/hooks/health/useDeviceStatusTexts';
import { useHealthAccess } from '@/hooks/health/useHealthAccess';
import { usePermission } from '@/hooks/settings/usePermission';
import { usePreference } from '@/hooks/useSettings';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/Switch';

export function CoachSettings(): ReactNode {
  const health = useHealthAccess();
  const { sensorStatusText, watchStatusText } = useDeviceStatusTexts();
  const notifications = usePermission('notifications');
  const [morningNotification, setMorningNotification] = usePreference('morningNotification');

  function changeMorningNotification(isEnabled: boolean): void {
    setMorningNotification(isEnabled);
    if (isEnabled && notifications.status === 'undetermined') notifications.requestPermission();
  }

  return (
    <Section title="Coach and devices">
      <RowGroup>
        <ListRow
          icon="fitness"
          label="Health data"
          description={health.description}
          value={health.statusText}
          valueTone={health.statusTone}
          onPress={health.actionLabel ? health.resolveAccess : undefined}
        />
        <ListRow
          icon="heart"
          label="Heart-rate sensor"
          value={sensorStatusText}
          onPress={() => router.navigate('/heart-rate-sensor')}
        />
        <ListRow
          icon="watch"
          label="Watch"
          value={watchStatusText}
          onPress={() => router.navigate('/watch')}
        />
        <SwitchRow
          icon="notifications"
          label="Morning notification"
          description="A reminder to check today's plan"
          value={morningNotification}
          onChange={changeMorningNotification}
        />
      </RowGroup>
      {morningNotification && notifications.status === 'denied' && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message="Notifications are off for Farstride."
          action={{ label: 'Open settings', onPress: notifications.requestPermission }}
        />
      )}
    </Section>
  );
}
