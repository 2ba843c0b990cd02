import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { calculateSplits, type TraceSection } from '@/domain/recording/traceAnalysis';
import type { Trace } from '@/domain/recording/types';
import { useUnits } from '@/hooks/useSettings';
import { formatDistanceValue, formatElevationChange } from '@/utils/formatDistance';
import { formatPace } from '@/utils/formatDuration';
import { METERS_PER_UNIT, SHORT_UNIT, type Units } from '@/utils/units';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

interface SplitCells {
  name: string;
  pace: string;
  elevation: string;
  heartRate: string;
}

/** A full split is named by its number, and the shorter last one by its length. */
function describeSplit(split: TraceSection, index: number, units: Units): SplitCells {
  const isFull = Math.round(split.distanceM) >= Math.round(METERS_PER_UNIT[units]);
  return {
    name: isFull ? String(index + 1) : formatDistanceValue(split.distanceM, units, 2),
    pace: formatPace(split.speedMps, units),
    elevation: split.elevationChangeM === null ? '' : formatElevationChange(split.elevationChangeM, units),
    heartRate: String(split.avgHr ?? ''),
  };
}

interface SplitRowProps extends SplitCells {
  /** The split's speed relative to the fastest one. The header row has none. */
  speedFraction?: number;
}

function SplitRow({ name, pace, elevation, heartRate, speedFraction }: SplitRowProps): ReactNode {
  const isHeader = speedFraction === undefined;
  const textProps = {
    variant: isHeader ? 'tab' : 'numberSmall',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.1,
  } as const;
  return (
    <View accessible className="flex-row items-center gap-1">
      <AppText {...textProps} tone="secondary" className="w-10">
        {name}
      </AppText>
      <AppText {...textProps} tone={isHeader ? 'secondary' : 'primary'} className="w-12">
        {pace}
      </AppText>
      <View className="flex-1">
        <View
          className={`h-3 rounded ${speedFraction === 1 ? 'bg-accent' : 'bg-accent-edge'}`}
          style={{ width: `${(speedFraction ?? 0) * 100}%` }}
        />
      </View>
      <AppText {...textProps} tone="secondary" className="w-12 text-right">
        {elevation}
      </AppText>
      <AppText {...textProps} tone="secondary" className="w-9 text-right">
        {heartRate}
      </AppText>
    </View>
  );
}

export function SplitsCard({ trace }: { trace: Trace }): ReactNode {
  const units = useUnits();
  const splits = useMemo(() => calculateSplits(trace, units), [trace, units]);
  if (splits.length === 0) return null;
  const maxSpeedMps = Math.max(...splits.map((split) => split.speedMps ?? 0));

  return (
    <Section title="Splits">
      <Card className="gap-2.5">
        <SplitRow
          name={units}
          pace="Pace"
          elevation={splits.some((split) => split.elevationChangeM !== null) ? `± ${SHORT_UNIT[units]}` : ''}
          heartRate={splits.some((split) => split.avgHr !== null) ? 'bpm' : ''}
        />
        {splits.map((split, index) => (
          <SplitRow
            key={index}
            {...describeSplit(split, index, units)}
            speedFraction={split.speedMps ? split.speedMps / maxSpeedMps : 0}
          />
        ))}
      </Card>
    </Section>
  );
}
