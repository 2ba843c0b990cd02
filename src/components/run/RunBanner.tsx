import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActiveRun } from '@/hooks/run/useActiveRun';
import { useElapsedTime } from '@/hooks/run/useElapsedTime';
import { useOpenRunScreen } from '@/hooks/run/useRunNavigation';
import { useUnits } from '@/hooks/useSettings';
import type { RunSnapshot } from '@/store/activeRunStore';
import { formatDistance } from '@/utils/formatDistance';
import { formatTimer } from '@/utils/formatDuration';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableArea } from '../ui/PressableArea';
import { TINT_CLASSES } from '../ui/surfaces';

const RUN_SCREEN_PATHS = ['/active-run', '/run-summary'];

const BANNER_STYLES = {
  active: { title: 'Running', icon: 'navigate', tone: 'accent' },
  paused: { title: 'Run paused', icon: 'pause', tone: 'warning' },
  ended: { title: 'Run not saved', icon: 'flag', tone: 'info' },
} as const;

/** Leads back to the run in progress. It sits above the other screens and takes over their top inset. */
export function RunBanner(): ReactNode {
  const isOnRunScreen = RUN_SCREEN_PATHS.includes(usePathname());
  const runId = useActiveRun((snapshot) => snapshot?.id);
  // A new run exists a moment before its screen opens, and the banner must not flash in between.
  const [openedRunId, setOpenedRunId] = useState(runId);
  if (isOnRunScreen && runId !== openedRunId) setOpenedRunId(runId);

  const isShown = !isOnRunScreen && runId === openedRunId;
  const run = useActiveRun((snapshot) => (isShown ? snapshot : null));
  return run && <BannerContent run={run} />;
}

function BannerContent({ run }: { run: RunSnapshot }): ReactNode {
  const { top } = useSafeAreaInsets();
  const openRunScreen = useOpenRunScreen();
  const time = formatTimer(useElapsedTime(run.timer));
  const distance = formatDistance(run.distanceM, useUnits(), 2);
  const { title, icon, tone } = BANNER_STYLES[run.status];

  return (
    <View className={TINT_CLASSES[tone]} style={{ paddingTop: top }}>
      <PressableArea
        aria-label={`${title}, ${time}, ${distance}. Return to the run`}
        onPress={openRunScreen}
        className="flex-row items-center gap-2 px-4"
      >
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="chip" tone={tone} numberOfLines={1} className="flex-1">
          {title}
        </AppText>
        <AppText variant="numberSmall" maxFontSizeMultiplier={1.15}>{`${time} · ${distance}`}</AppText>
        <Icon name="chevron-forward" size={18} tone={tone} />
      </PressableArea>
    </View>
  );
}
