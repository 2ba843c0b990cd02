import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusTone } from '@/constants/theme';
import type { Trend } from '@/domain/coach/trends';
import { getDayStart, type DayKey } from '@/utils/dayKey';
import { formatShortDate } from '@/utils/formatDate';
import { BarChart } from '../charts/BarChart';
import { LineChart } from '../charts/LineChart';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { formatRelativeDay } from './describeInputs';

const CHART_HEIGHT = 140;

export type ChartStyle =
  { type: 'line'; minYSpan: number } | { type: 'bars'; getTone: (value: number) => StatusTone };

interface TrendCardProps {
  label: string;
  /** With at least one value. */
  trend: Trend;
  chart: ChartStyle;
  baselineName: string;
  formatValue: (value: number) => string;
}

/** A chart under the value of the touched day, or of the latest one. `children` follow the chart. */
export function TrendCard({
  label,
  trend,
  chart,
  baselineName,
  formatValue,
  children,
}: PropsWithChildren<TrendCardProps>): ReactNode {
  const { days, values, baseline } = trend;
  const [markerX, setMarkerX] = useState<number | null>(null);
  const today = days[days.length - 1];
  const points = values.map(({ date, value }) => ({ x: days.indexOf(date), y: value }));
  const shownPoint = points.find(({ x }) => x === markerX) ?? points[points.length - 1];
  const shownDay = formatRelativeDay(days[shownPoint.x], today);
  const chartProps = {
    label,
    points,
    markerX,
    height: CHART_HEIGHT,
    baselineY: baseline,
    valueText: `${shownDay}: ${formatValue(shownPoint.y)}`,
    onScrub: (point: { x: number } | null) => setMarkerX(point?.x ?? null),
  };

  return (
    <Card className="gap-2">
      <View className="flex-row justify-between gap-3">
        <View className="shrink">
          <AppText variant="overline" tone="secondary">
            {shownDay}
          </AppText>
          <AppText variant="numberLarge">{formatValue(shownPoint.y)}</AppText>
        </View>
        {baseline !== null && (
          <View className="shrink items-end gap-1">
            <AppText variant="overline" tone="secondary">
              {baselineName}
            </AppText>
            <AppText variant="number" tone="secondary">
              {formatValue(baseline)}
            </AppText>
          </View>
        )}
      </View>
      {chart.type === 'line' ? (
        <LineChart {...chartProps} xRange={[0, days.length - 1]} minYSpan={chart.minYSpan} showsDots />
      ) : (
        <BarChart {...chartProps} slotCount={days.length} getTone={chart.getTone} />
      )}
      <DateAxis firstDay={days[0]} today={today} />
      {children}
    </Card>
  );
}

function DateAxis({ firstDay, today }: { firstDay: DayKey; today: DayKey }): ReactNode {
  return (
    <View className="flex-row justify-between">
      {[firstDay, today].map((day) => (
        <AppText key={day} variant="caption" tone="secondary">
          {formatShortDate(getDayStart(day), getDayStart(day))}
        </AppText>
      ))}
    </View>
  );
}
