import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { CoachMessage } from '@/domain/coach/types';
import { getMainStep } from '@/domain/coach/workouts';
import type { Workout } from '@/domain/workout/types';
import { useUnits } from '@/hooks/useSettings';
import { formatDistance } from '@/utils/formatDistance';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { PLAN_NAMES } from './coachStyles';
import { RestIllustration } from './RestIllustration';
import { WorkoutDiagram } from './WorkoutDiagram';

interface PlanCardProps {
  message: CoachMessage;
  overline: string;
  /** Outlines the card in the accent colour. */
  isHighlighted?: boolean;
}

function Target({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={14} tone="accent" />
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

function WorkoutDetails({ workout, distanceM }: { workout: Workout; distanceM: number | null }): ReactNode {
  const units = useUnits();
  const { hrZone, minBpm, maxBpm } = getMainStep(workout);
  return (
    <>
      <View className="-mt-2 flex-row flex-wrap gap-x-4 gap-y-1">
        <Target icon="heart" text={`Zone ${hrZone} · ${minBpm}–${maxBpm} bpm`} />
        {distanceM !== null && <Target icon="navigate" text={`About ${formatDistance(distanceM, units)}`} />}
      </View>
      <WorkoutDiagram workout={workout} />
    </>
  );
}

/** The plan of `message`. `children` are its actions. */
export function PlanCard({
  message,
  overline,
  isHighlighted,
  children,
}: PropsWithChildren<PlanCardProps>): ReactNode {
  const { plan, workout, durationMin, distanceM } = message;
  return (
    <Card variant={isHighlighted ? 'accentOutline' : 'neutral'} className="gap-3">
      <View className="gap-1">
        <AppText variant="overline" tone={isHighlighted ? 'accent' : 'secondary'}>
          {overline}
        </AppText>
        <View className="flex-row items-center justify-between gap-2">
          <AppText role="heading" variant="heading" className="shrink">
            {PLAN_NAMES[plan]}
          </AppText>
          <AppText variant="number">{durationMin === null ? 'Day off' : `${durationMin} min`}</AppText>
        </View>
      </View>
      {workout ? <WorkoutDetails workout={workout} distanceM={distanceM} /> : <RestIllustration />}
      {children}
    </Card>
  );
}
