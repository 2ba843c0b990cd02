import { formatDuration, formatTimer } from '@/utils/formatDuration';
import { getWorkoutDurationS } from '../coach/workouts';
import { SESSION_NAMES, type Workout } from '../workout/types';

/** Describes `workout` for a watch's notification screen, one step a line. */
export function describeWorkoutSteps(workout: Workout): { title: string; body: string } {
  return {
    title: `${SESSION_NAMES[workout.type]} · ${formatDuration(getWorkoutDurationS(workout))}`,
    body: workout.steps
      .map((step) => `${step.name}: ${formatTimer(step.durationS)} at ${step.minBpm}–${step.maxBpm} bpm`)
      .join('\n'),
  };
}
