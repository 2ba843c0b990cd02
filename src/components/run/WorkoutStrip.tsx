import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ZONE_FILL_CLASSES } from '@/constants/theme';
import { getWorkoutProgress } from '@/domain/run/workoutProgress';
import type { Workout } from '@/domain/workout/types';
import { formatTimer } from '@/utils/formatDuration';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The current step and its time left, above a bar of all steps that fills as the workout goes on. */
export function WorkoutStrip({ workout, elapsedS }: { workout: Workout; elapsedS: number }): ReactNode {
  const progress = getWorkoutProgress(workout, elapsedS);

  function getCompletedFraction(stepIndex: number): number {
    if (!progress || stepIndex < progress.stepIndex) return 1;
    return stepIndex === progress.stepIndex ? 1 - progress.remainingS / progress.step.durationS : 0;
  }

  return (
    <View className="gap-1 px-2">
      <View accessible className="h-7 flex-row items-center gap-2">
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {progress?.step.name ?? 'Workout complete'}
        </AppText>
        <AppText
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className="flex-1"
        >
          {progress && `Zone ${progress.step.hrZone}`}
        </AppText>
        {progress ? (
          <AppText variant="number" tone="accent">
            {formatTimer(progress.remainingS)}
            <AppText variant="numberSmall" tone="secondary">
              {' left'}
            </AppText>
          </AppText>
        ) : (
          <Icon name="checkmark-circle" tone="accent" />
        )}
      </View>
      <View className="flex-row gap-0.5">
        {workout.steps.map((step, index) => (
          <View key={index} className="overflow-hidden rounded-full bg-edge" style={{ flex: step.durationS }}>
            <View
              className={`h-1.5 ${ZONE_FILL_CLASSES[step.hrZone]}`}
              style={{ width: `${getCompletedFraction(index) * 100}%` }}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
