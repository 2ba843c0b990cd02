import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ChartPoint } from '@/components/charts/chartGeometry';
import { LineChart } from '@/components/charts/LineChart';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createElevationSeries } from '@/domain/routes/elevationSeries';
import type { RoutePoint } from '@/domain/routes/types';
import { useUnits } from '@/hooks/useSettings';
import { formatDistance, formatElevation, formatElevationValue } from '@/utils/formatDistance';
import type { Units } from '@/utils/units';

/** A flat route must look flat, so the axis always spans at least this much. */
const MIN_ELEVATION_SPAN_M = 30;

interface ElevationChartProps {
  /** Keep the array stable: the profile is computed once per array. */
  points: readonly RoutePoint[];
  /** Marks this distance from the start. */
  positionM?: number | null;
  /** Enables scrubbing. Receives the distance from the start, and null on release. */
  onScrub?: (distanceM: number | null) => void;
  /** Height of the plot. Without it, the chart fills its parent. */
  height?: number;
}

/** "18–62 m". A dash after a negative number would read as a second minus sign. */
function formatRange(minM: number, maxM: number, units: Units): string {
  const minValue = formatElevationValue(minM, units);
  return `${minValue}${minValue.startsWith('-') ? ' to ' : '–'}${formatElevation(maxM, units)}`;
}

/** The smoothed elevation profile, below a line with its range or the scrubbed position. */
export function ElevationChart({ points, positionM, onScrub, height }: ElevationChartProps): ReactNode {
  const units = useUnits();
  const series = useMemo(() => createElevationSeries(points), [points]);
  const [scrubbedPoint, setScrubbedPoint] = useState<ChartPoint | null>(null);
  const fillClass = height === undefined ? 'flex-1' : '';

  if (!series) {
    return (
      <View className={`flex-row items-center justify-center gap-2 ${fillClass}`}>
        <Icon name="analytics" tone="secondary" />
        <AppText tone="secondary">No elevation data</AppText>
      </View>
    );
  }

  function handleScrub(point: ChartPoint | null): void {
    setScrubbedPoint(point);
    onScrub?.(point?.x ?? null);
  }

  const valueText = scrubbedPoint
    ? `${formatDistance(scrubbedPoint.x, units)} · ${formatElevation(scrubbedPoint.y, units)}`
    : formatRange(series.minM, series.maxM, units);
  return (
    <View className={`gap-1 ${fillClass}`}>
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="overline" tone="secondary">
          Elevation
        </AppText>
        <AppText variant="numberSmall" tone={scrubbedPoint ? 'accent' : 'secondary'}>
          {valueText}
        </AppText>
      </View>
      <LineChart
        label="Elevation profile"
        valueText={valueText}
        points={series.points}
        height={height}
        minYSpan={MIN_ELEVATION_SPAN_M}
        markerX={scrubbedPoint?.x ?? positionM}
        onScrub={onScrub && handleScrub}
      />
    </View>
  );
}
