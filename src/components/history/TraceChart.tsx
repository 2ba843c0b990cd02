import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import { useUnits } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatDistance';
import { interpolatePoint, type ChartPoint } from '../charts/chartGeometry';
import { LineChart } from '../charts/LineChart';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const PLOT_HEIGHT = 84;

interface TraceChartProps {
  title: string;
  tone: StatusTone;
  /** `x` is the distance run, in meters. */
  points: readonly ChartPoint[];
  averageY: number | null;
  minYSpan: number;
  formatValue: (y: number) => string;
  cursorM: number | null;
  onScrub: (distanceM: number | null) => void;
}

/** One measurement over the distance of a run. The heading shows its average, or its value at the cursor. */
export function TraceChart({
  title,
  tone,
  points,
  averageY,
  minYSpan,
  formatValue,
  cursorM,
  onScrub,
}: TraceChartProps): ReactNode {
  const units = useUnits();
  if (points.length < 2 || averageY === null) return null;
  const cursor = cursorM === null ? null : interpolatePoint(points, cursorM);
  const valueText = cursor
    ? `${formatDistance(cursor.x, units)} · ${formatValue(cursor.y)}`
    : `avg ${formatValue(averageY)}`;

  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" variant="overline" tone="secondary">
          {title}
        </AppText>
        <AppText variant="numberSmall" tone={cursor ? tone : 'secondary'}>
          {valueText}
        </AppText>
      </View>
      <LineChart
        label={`${title} chart`}
        valueText={valueText}
        points={points}
        height={PLOT_HEIGHT}
        tone={tone}
        baselineY={averageY}
        minYSpan={minYSpan}
        markerX={cursorM}
        onScrub={(point) => onScrub(point?.x ?? null)}
      />
    </Card>
  );
}
