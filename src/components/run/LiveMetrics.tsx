import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getHeartRateZone, getMaxHeartRate } from '@/domain/profile/heartRateZones';
import { useProfile, useUnits } from '@/hooks/useSettings';
import type { RunSnapshot } from '@/store/activeRunStore';
import { formatDistanceValue } from '@/utils/formatDistance';
import { formatPace, formatTimer } from '@/utils/formatDuration';
import { formatAveragePace } from '../history/runTexts';
import { Card } from '../ui/Card';
import { Stat } from '../ui/Stat';
import { WorkoutStrip } from './WorkoutStrip';

function HeartRateStat({ bpm, startedAt }: { bpm: number; startedAt: number }): ReactNode {
  const profile = useProfile();
  if (!profile) return null;
  const zone = getHeartRateZone(bpm, getMaxHeartRate(profile, startedAt));
  return <Stat value={String(bpm)} label={`bpm · Z${zone}`} tone="danger" />;
}

interface LiveMetricsProps {
  run: RunSnapshot;
  elapsedS: number;
  isCompact: boolean;
}

/** Average pace fills the second row when there is no heart rate or no route. */
export function LiveMetrics({ run, elapsedS, isCompact }: LiveMetricsProps): ReactNode {
  const { heartRateBpm, progress, workout } = run;
  const units = useUnits();
  const mainVariant = isCompact && workout ? 'numberLarge' : 'metric';

  return (
    <Card isPadded={false} className={`px-2 ${isCompact ? 'gap-0.5 pb-1.5 pt-1' : 'gap-2 pb-3 pt-2'}`}>
      {workout && <WorkoutStrip workout={workout} elapsedS={elapsedS} />}
      <View className="flex-row">
        <Stat variant={mainVariant} value={formatDistanceValue(run.distanceM, units, 2)} label={units} />
        <Stat variant={mainVariant} value={formatPace(run.speedMps, units)} label={`pace /${units}`} />
      </View>
      <View className="flex-row">
        <Stat value={formatTimer(elapsedS)} label="time" />
        {heartRateBpm !== null && <HeartRateStat bpm={heartRateBpm} startedAt={run.startedAt} />}
        {(heartRateBpm === null || !progress) && (
          <Stat value={formatAveragePace(run, units)} label="avg pace" />
        )}
        {progress && <Stat value={formatDistanceValue(progress.remainingM, units)} label={`${units} left`} />}
      </View>
    </Card>
  );
}
