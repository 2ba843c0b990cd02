import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ZONE_FILL_CLASSES } from '@/constants/theme';
import type { HeartRateZone } from '@/domain/profile/heartRateZones';
import type { Workout, WorkoutStep } from '@/domain/workout/types';
import { AppText } from '../ui/AppText';

const ZONE_HEIGHTS: Record<HeartRateZone, number> = { 1: 12, 2: 18, 3: 28, 4: 40, 5: 48 };

function formatMinutes({ durationS }: WorkoutStep): string {
  return `${durationS / 60} min`;
}

/** Returns the captions of the warm-up, the main part and the cool-down, or of the only step. */
function listCaptions({ steps }: Workout): string[] {
  if (steps.length === 1) return ['One relaxed effort from start to finish'];
  const workSteps = steps.filter((step) => step.kind === 'work');
  const workDuration = formatMinutes(workSteps[0]);
  return [
    `${formatMinutes(steps[0])} easy`,
    workSteps.length > 1 ? `${workSteps.length} × ${workDuration} fast` : `${workDuration} tempo`,
    `${formatMinutes(steps[steps.length - 1])} easy`,
  ];
}

/** One block per step: its width is the duration and its height the zone. */
export function WorkoutDiagram({ workout }: { workout: Workout }): ReactNode {
  const captions = listCaptions(workout);
  return (
    <View accessible role="img" aria-label={captions.join(', ')} className="gap-1.5">
      <View className="flex-row items-end gap-[3px]">
        {workout.steps.map((step, index) => (
          <View
            key={index}
            className={`rounded-[5px] ${ZONE_FILL_CLASSES[step.hrZone]}`}
            style={{ flex: step.durationS, height: ZONE_HEIGHTS[step.hrZone] }}
          />
        ))}
      </View>
      <View className="flex-row justify-between gap-2">
        {captions.map((caption, index) => (
          <AppText key={index} variant="caption" tone="secondary" className="shrink">
            {caption}
          </AppText>
        ))}
      </View>
    </View>
  );
}
