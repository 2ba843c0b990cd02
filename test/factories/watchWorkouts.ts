import type { Workout } from '@/domain/workout/types';

/** One step of each kind. */
export const INTERVAL_WORKOUT: Workout = {
  type: 'intervals',
  steps: [
    { kind: 'warm_up', name: 'Warm-up', durationS: 600, hrZone: 2, minBpm: 110, maxBpm: 128 },
    { kind: 'work', name: 'Interval 1 of 1', durationS: 120, hrZone: 5, minBpm: 165, maxBpm: 183 },
    { kind: 'recovery', name: 'Recovery', durationS: 90, hrZone: 1, minBpm: 92, maxBpm: 110 },
    { kind: 'cool_down', name: 'Cool-down', durationS: 390, hrZone: 2, minBpm: 110, maxBpm: 128 },
  ],
};

export const SINGLE_STEP_WORKOUT: Workout = {
  type: 'easy',
  steps: [{ kind: 'work', name: 'Easy run', durationS: 1800, hrZone: 2, minBpm: 110, maxBpm: 128 }],
};
