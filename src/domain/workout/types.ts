import type { BpmRange, HeartRateZone } from '../profile/heartRateZones';

export const SESSION_TYPES = ['easy', 'tempo', 'intervals', 'long'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const SESSION_NAMES: Record<SessionType, string> = {
  easy: 'Easy run',
  tempo: 'Tempo run',
  intervals: 'Intervals',
  long: 'Long run',
};

export type WorkoutStepKind = 'warm_up' | 'work' | 'recovery' | 'cool_down';

export interface WorkoutStep extends BpmRange {
  kind: WorkoutStepKind;
  /** Shown and spoken: "Warm-up", "Interval 2 of 5". */
  name: string;
  durationS: number;
  hrZone: HeartRateZone;
}

export interface Workout {
  type: SessionType;
  /** In order, with repetitions written out. */
  steps: WorkoutStep[];
}
