import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoachMessageSummary } from '@/domain/coach/types';
import type { DayKey } from '@/utils/dayKey';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PressableCard } from '../ui/PressableCard';
import { MESSAGE_KIND_NAMES, PLAN_NAMES } from './coachStyles';
import { formatRelativeDay } from './describeInputs';
import { ReadinessRing } from './ReadinessRing';

function describePlan({ kind, plan, durationMin }: CoachMessageSummary): string {
  const description = durationMin === null ? PLAN_NAMES[plan] : `${PLAN_NAMES[plan]} · ${durationMin} min`;
  return kind === 'post_run' ? `Next: ${description}` : description;
}

export function HistoryRow({ message, today }: { message: CoachMessageSummary; today: DayKey }): ReactNode {
  const { id, dayKey, kind, readinessScore, headline } = message;
  return (
    <PressableCard
      onPress={() => router.navigate(`/coach/message/${id}`)}
      isPadded={false}
      className="flex-row items-center gap-3 p-3"
    >
      <ReadinessRing score={readinessScore} size="small" />
      <View className="flex-1 gap-0.5">
        <AppText variant="overline" tone={kind === 'post_run' ? 'accent' : 'secondary'}>
          {formatRelativeDay(dayKey, today)} · {MESSAGE_KIND_NAMES[kind]}
        </AppText>
        <AppText variant="label" numberOfLines={2}>
          {headline}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {describePlan(message)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </PressableCard>
  );
}
