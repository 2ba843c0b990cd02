import { getZoneRange } from '../profile/heartRateZones';
import type { Trace } from '../recording/types';
import type { SessionType, Workout } from '../workout/types';
import { isHardSession } from './runHistory';
import { getWorkoutDurationS } from './workouts';

const LONG_RUN_DURATION_S = 75 * 60;
const DAY_PLAN_FRACTION = 0.8;
const STARTED_WORKOUT_FRACTION = 0.5;
export const TEMPO_HIGH_INTENSITY_S = 10 * 60;
const HIGH_INTENSITY_ZONE = 4;
/** A reading stands for at most this long, so that a stop or a gap in the trace adds little. */
const MAX_READING_DURATION_S = 60;

export interface SessionEvidence {
  movingTimeS: number;
  /** The workout that the run was started with. */
  startedWorkout: Workout | null;
  /** The workout of the morning message of the day on which the run started. */
  plannedWorkout: Workout | null;
  /** Time in zone 4 or above; null without heart rate. */
  highIntensityS: number | null;
}

/** Returns the time in zone 4 or above, or null when no point of `trace` has a heart rate. */
export function measureHighIntensityS(trace: Trace, maxHr: number): number | null {
  if (!trace.some((segment) => segment.some(({ hr }) => hr !== null))) return null;
  const { minBpm } = getZoneRange(HIGH_INTENSITY_ZONE, maxHr);
  let totalS = 0;
  for (const segment of trace) {
    for (let index = 1; index < segment.length; index++) {
      const { hr, t } = segment[index - 1];
      if (hr !== null && hr >= minBpm)
        totalS += Math.min(MAX_READING_DURATION_S, (segment[index].t - t) / 1000);
    }
  }
  return totalS;
}

export function hasCoveredWorkout(movingTimeS: number, workout: Workout, fraction: number): boolean {
  return movingTimeS >= getWorkoutDurationS(workout) * fraction;
}

export function getDefaultSessionType(evidence: SessionEvidence): SessionType {
  const { movingTimeS, startedWorkout, plannedWorkout, highIntensityS } = evidence;
  const getCoveredType = (workout: Workout | null, fraction: number): SessionType =>
    workout && hasCoveredWorkout(movingTimeS, workout, fraction) ? workout.type : 'easy';
  const plannedType = getCoveredType(plannedWorkout, DAY_PLAN_FRACTION);
  const startedType = getCoveredType(startedWorkout, STARTED_WORKOUT_FRACTION);

  if (movingTimeS >= LONG_RUN_DURATION_S || plannedType === 'long') return 'long';
  if (isHardSession(startedType)) return startedType;
  if (highIntensityS === null) return plannedType;
  return highIntensityS >= TEMPO_HIGH_INTENSITY_S ? 'tempo' : 'easy';
}
