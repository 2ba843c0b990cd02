import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { BASE_SCORE, HIGHEST_SCORE } from '@/domain/coach/readiness';
import type { CoachInputs } from '@/domain/coach/types';
import { splitIntoChunks } from '@/utils/array';
import type { DayKey } from '@/utils/dayKey';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableCard } from '../ui/PressableCard';
import { Section } from '../ui/Section';
import { describeInputs, formatSignedInteger, type InputDescription } from './describeInputs';

const COLUMN_COUNT = 2;

function getContributionTone(contribution: number): Tone {
  if (contribution === 0) return 'secondary';
  return contribution > 0 ? 'accent' : 'danger';
}

function InputCard({ label, trend, value, detail, contribution }: InputDescription): ReactNode {
  const valueText = value ?? 'Missing';
  const pointsText = contribution === null ? '' : `, ${formatSignedInteger(contribution)} points`;
  return (
    <PressableCard
      aria-label={`${label}: ${valueText}, ${detail}${pointsText}`}
      onPress={() => router.navigate(`/coach/trend/${trend}`)}
      isPadded={false}
      containerClassName="flex-1"
      className="px-3 py-2.5"
    >
      <View className="min-h-5 flex-row items-center justify-between gap-1">
        <AppText variant="overline" tone="secondary" className="shrink">
          {label}
        </AppText>
        {contribution !== null && (
          <AppText variant="numberSmall" tone={getContributionTone(contribution)}>
            {formatSignedInteger(contribution)}
          </AppText>
        )}
      </View>
      <View className="flex-row items-center justify-between gap-1">
        <AppText variant="number" tone={value === null ? 'secondary' : 'primary'}>
          {valueText}
        </AppText>
        <Icon name="chevron-forward" size={14} tone="secondary" />
      </View>
      <AppText variant="caption" tone="secondary">
        {detail}
      </AppText>
    </PressableCard>
  );
}

/** Every input of a message. Each opens its trend. */
export function InputGrid({ inputs, today }: { inputs: CoachInputs; today: DayKey }): ReactNode {
  return (
    <Section title="Behind the plan">
      {splitIntoChunks(describeInputs(inputs, today), COLUMN_COUNT).map((row) => (
        <View key={row[0].label} className="flex-row gap-2.5">
          {row.map((input) => (
            <InputCard key={input.label} {...input} />
          ))}
        </View>
      ))}
      <AppText variant="caption" tone="secondary" className="px-1">
        Readiness starts at {BASE_SCORE} and adds the points above. The best score is {HIGHEST_SCORE}.
      </AppText>
    </Section>
  );
}
