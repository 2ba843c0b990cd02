import { formatDuration, formatTimer } from '@/utils/formatDuration';
import { calculateSum } from '@/utils/math';
import { SESSION_NAMES, type Workout } from '../workout/types';

/** Describes `workout` for a watch's notification screen, one step a line. */
export function describeWorkoutSteps({ type, steps }: Workout): { title: string; body: string } {
  const totalDurationS = calculateSum(steps.map(({ durationS }) => durationS));
  return {
    title: `${SESSION_NAMES[type]} · ${formatDuration(totalDurationS)}`,
    body: steps
      .map((step) => `${step.name}: ${formatTimer(step.durationS)} at ${step.minBpm}–${step.maxBpm} bpm`)
      .join('\n'),
  };
}
