import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRunControls } from '@/hooks/run/useRunControls';
import { useServices } from '@/hooks/useServices';
import { useProfileSetting } from '@/hooks/useSettings';
import type { RunSnapshot } from '@/store/activeRunStore';
import { FlatIconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

function BatteryNotice({ level }: { level: number }): ReactNode {
  const { dismissBatteryWarning } = useServices().run;
  const { enableSaverMode } = useRunControls();
  const [gpsMode] = useProfileSetting('gpsMode');
  const levelText = `Battery at ${Math.round(level * 100)}%`;
  const isSaverOn = gpsMode === 'saver';

  return (
    <View className="flex-row items-center rounded-chip bg-warning-tint">
      <View className="-mr-3 flex-1">
        <Notice
          icon="battery-dead"
          tone="warning"
          message={isSaverOn ? `${levelText}. Battery saver is on.` : levelText}
          action={isSaverOn ? undefined : { label: 'Use saver', onPress: enableSaverMode }}
        />
      </View>
      <FlatIconButton
        icon="close"
        label="Dismiss battery warning"
        iconSize={20}
        onPress={dismissBatteryWarning}
      />
    </View>
  );
}

export function hasNotice(run: RunSnapshot): boolean {
  return run.lowBatteryLevel !== null || run.hasWriteFailed;
}

/** There is room for one notice. The battery warning comes first, because it can be dismissed. */
export function RunNotice({ run }: { run: RunSnapshot }): ReactNode {
  if (run.lowBatteryLevel !== null) return <BatteryNotice level={run.lowBatteryLevel} />;
  if (!run.hasWriteFailed) return null;
  return (
    <Notice
      icon="warning"
      tone="danger"
      message="Can't save to storage. Still recording and retrying: free up some space."
    />
  );
}
