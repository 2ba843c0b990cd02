import type { Units } from '@/utils/units';
import type { Course } from '../navigation/course';
import { INITIAL_NAVIGATION, type NavigationState } from '../navigation/navigationState';
import type { NavigationEvent } from '../navigation/types';
import type { GpsMode } from '../profile/profile';
import { createFixFilter, type FixFilterState } from '../recording/fixFilter';
import { INITIAL_RECORDER, type RecorderState } from '../recording/recorder';
import type { TracePoint } from '../recording/types';
import type { Workout } from '../workout/types';
import type { SplitEvent, SplitTimes } from './splits';
import type { RunTimer } from './timer';
import { INITIAL_WORKOUT_STATE, type WorkoutEvent, type WorkoutState } from './workoutProgress';

/** Everything that changes during a run, except its trace. It is JSON of constant size. */
export interface RunState {
  status: 'active' | 'paused' | 'ended';
  endedAt: number | null;
  timer: RunTimer;
  signal: 'searching' | 'good' | 'weak' | 'lost';
  filter: FixFilterState;
  recorder: RecorderState;
  splitTimes: SplitTimes;
  /** A free run keeps the initial value. */
  navigation: NavigationState;
  workout: WorkoutState;
  isMuted: boolean;
  hasWarnedOfBattery: boolean;
}

/** The inputs of the run logic besides its state and the fix. */
export interface RunContext {
  /** Null in a free run. */
  course: Course | null;
  workout: Workout | null;
  gpsMode: GpsMode;
  units: Units;
  heartRateBpm: number | null;
}

export type RunEvent =
  | NavigationEvent
  | WorkoutEvent
  | SplitEvent
  | { type: 'signal_lost' | 'signal_restored' | 'write_failed' | 'bookmark_added' | 'bookmark_refused' }
  | { type: 'battery_low'; level: number };

export interface RunUpdate {
  state: RunState;
  events: RunEvent[];
  /** New points of the trace's last segment, whose number is `state.recorder.segmentCount`. */
  points: TracePoint[];
}

export function createRunState(startedAt: number): RunState {
  return {
    status: 'active',
    endedAt: null,
    timer: { accumulatedMs: 0, runningSince: startedAt },
    signal: 'searching',
    filter: createFixFilter(startedAt),
    recorder: INITIAL_RECORDER,
    splitTimes: { km: 0, mi: 0 },
    navigation: INITIAL_NAVIGATION,
    workout: INITIAL_WORKOUT_STATE,
    isMuted: false,
    hasWarnedOfBattery: false,
  };
}

export function createUpdate(state: RunState, events: RunEvent[] = []): RunUpdate {
  return { state, events, points: [] };
}
