import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BAND_MIN_SCORES, getReadinessBand } from '@/domain/coach/readiness';
import { createReadinessTrend } from '@/domain/coach/trends';
import type { CoachMessageSummary } from '@/domain/coach/types';
import type { DayKey } from '@/utils/dayKey';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { BAND_STYLES } from './coachStyles';
import { TrendCard, type ChartStyle } from './TrendCard';

const CHART: ChartStyle = { type: 'bars', getTone: (score) => BAND_STYLES[getReadinessBand(score)].tone };

const LEGEND = [
  { tone: BAND_STYLES.rest.tone, text: 'Rest' },
  { tone: BAND_STYLES.easy.tone, text: `Easy ${BAND_MIN_SCORES.easy}+` },
  { tone: BAND_STYLES.steady.tone, text: `Steady ${BAND_MIN_SCORES.steady}+, peak ${BAND_MIN_SCORES.peak}` },
];

export function ReadinessChart({
  messages,
  today,
}: {
  messages: CoachMessageSummary[];
  today: DayKey;
}): ReactNode {
  const trend = createReadinessTrend(messages, today);
  if (trend.values.length === 0) return null;
  return (
    <Section title="Morning readiness">
      <TrendCard
        label="Readiness by day"
        trend={trend}
        chart={CHART}
        baselineName="Average"
        formatValue={(score) => score.toFixed(0)}
      >
        <View className="flex-row flex-wrap gap-x-3 gap-y-1 border-t border-edge pt-3">
          {LEGEND.map(({ tone, text }) => (
            <View key={tone} className="flex-row items-center gap-1">
              <Icon name="ellipse" size={10} tone={tone} />
              <AppText variant="caption" tone="secondary">
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </TrendCard>
    </Section>
  );
}
