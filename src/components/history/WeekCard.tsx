import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { summarizeWeek, type DayDistance } from '@/domain/history/weekSummary';
import type { Run } from '@/domain/recording/types';
import { useUnits } from '@/hooks/useSettings';
import { getDayKey, getDayStart } from '@/utils/dayKey';
import { formatDistance, formatDistanceValue } from '@/utils/formatDistance';
import { formatDuration } from '@/utils/formatDuration';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Stat } from '../ui/Stat';

const BAR_HEIGHT = 52;
const MIN_FILL_HEIGHT = 8;

interface DayBarProps extends DayDistance {
  maxDistanceM: number;
  isToday: boolean;
}

function DayBar({ dayKey, distanceM, maxDistanceM, isToday }: DayBarProps): ReactNode {
  const units = useUnits();
  const weekday = format(getDayStart(dayKey), 'EEEE');
  const hasRun = distanceM > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={`${weekday}: ${hasRun ? formatDistance(distanceM, units) : 'no run'}`}
      className="flex-1 items-center gap-1.5"
    >
      <View
        className="w-full justify-end overflow-hidden rounded-chip bg-edge/60"
        style={{ height: BAR_HEIGHT }}
      >
        {hasRun && (
          <View
            className="rounded-chip bg-accent"
            style={{ height: Math.max(MIN_FILL_HEIGHT, (distanceM / maxDistanceM) * BAR_HEIGHT) }}
          />
        )}
      </View>
      <View className={`h-6 w-6 items-center justify-center rounded-full ${isToday ? 'bg-accent-fill' : ''}`}>
        <AppText variant="tab" tone={isToday ? 'onFill' : 'secondary'}>
          {weekday[0]}
        </AppText>
      </View>
    </View>
  );
}

/** This week's totals above one bar for each day's distance. */
export function WeekCard({ runs, now }: { runs: readonly Run[]; now: number }): ReactNode {
  const units = useUnits();
  const { days, runCount, distanceM, movingTimeS } = summarizeWeek(runs, now);
  const maxDistanceM = Math.max(...days.map((day) => day.distanceM));
  return (
    <Card className="gap-4">
      <View className="flex-row">
        <Stat value={formatDistanceValue(distanceM, units)} label={units} tone="accent" />
        <Stat value={String(runCount)} label={runCount === 1 ? 'run' : 'runs'} />
        <Stat value={formatDuration(movingTimeS)} label="time" />
      </View>
      <View className="flex-row gap-2.5">
        {days.map((day) => (
          <DayBar
            key={day.dayKey}
            {...day}
            maxDistanceM={maxDistanceM}
            isToday={day.dayKey === getDayKey(now)}
          />
        ))}
      </View>
    </Card>
  );
}
