import { calculateSum, clamp } from '@/utils/math';
import { getZoneRange, type HeartRateZone } from '../profile/heartRateZones';
import { SESSION_NAMES, type SessionType, type Workout, type WorkoutStep } from '../workout/types';
import { filterRunsInWindow, RUN_HISTORY_WINDOW_MS } from './runHistory';
import type { CoachContext, DatedValue } from './types';

const BASE_DURATIONS_MIN: Record<SessionType, number> = { easy: 30, tempo: 40, intervals: 40, long: 90 };
const TEMPO_WORK_FRACTION = 0.5;
const INTERVAL_COUNT = 5;
const INTERVAL_DURATION_MIN = 2;
const INTERVAL_RECOVERY_MIN = 2;

/** The VO2 Max that leaves durations unchanged. */
export const REFERENCE_VO2_MAX = 45;
const SCALE_PER_VO2_MAX_POINT = 0.01;
const MAX_SCALE_CHANGE = 0.1;

const LONG_RUN_GROWTH_PERCENT = 110;
const SHORTEST_LONG_RUN_MIN = 45;

/** Speed in each zone relative to the runner's recent average, most of which is zone 2 running. */
export const ZONE_SPEED_FACTORS: Record<HeartRateZone, number> = {
  1: 0.8,
  2: 0.96,
  3: 1.04,
  4: 1.12,
  5: 1.22,
};
const DISTANCE_PRECISION_M = 100;

type StepOutline = Pick<WorkoutStep, 'kind' | 'name' | 'hrZone'> & { durationMin: number };

/** Returns the factor for workout durations: from 0.9 at a VO2 Max of 35 to 1.1 at 55. */
export function getDurationScale(vo2Max: DatedValue | null): number {
  if (!vo2Max) return 1;
  const change = (vo2Max.value - REFERENCE_VO2_MAX) * SCALE_PER_VO2_MAX_POINT;
  return 1 + clamp(change, -MAX_SCALE_CHANGE, MAX_SCALE_CHANGE);
}

function getLongRunLimitMin({ runs, now }: CoachContext): number {
  const recentRuns = filterRunsInWindow(runs, now, RUN_HISTORY_WINDOW_MS);
  const longestDurationS = recentRuns.reduce((longest, run) => Math.max(longest, run.movingTimeS), 0);
  return Math.max(SHORTEST_LONG_RUN_MIN, Math.floor((longestDurationS * LONG_RUN_GROWTH_PERCENT) / 100 / 60));
}

/** Fills the rest of `totalMin` with a warm-up and a cool-down. */
function addWarmUpAndCoolDown(mainSteps: StepOutline[], totalMin: number): StepOutline[] {
  const remainingMin = totalMin - calculateSum(mainSteps.map((step) => step.durationMin));
  return [
    { kind: 'warm_up', name: 'Warm-up', hrZone: 2, durationMin: Math.ceil(remainingMin / 2) },
    ...mainSteps,
    { kind: 'cool_down', name: 'Cool-down', hrZone: 2, durationMin: Math.floor(remainingMin / 2) },
  ];
}

function outlineIntervals(): StepOutline[] {
  const steps: StepOutline[] = [];
  for (let index = 0; index < INTERVAL_COUNT; index++) {
    if (index > 0)
      steps.push({ kind: 'recovery', name: 'Recovery', hrZone: 2, durationMin: INTERVAL_RECOVERY_MIN });
    const name = `Interval ${index + 1} of ${INTERVAL_COUNT}`;
    steps.push({ kind: 'work', name, hrZone: 5, durationMin: INTERVAL_DURATION_MIN });
  }
  return steps;
}

function outlineSteps(type: SessionType, totalMin: number): StepOutline[] {
  if (type === 'intervals') return addWarmUpAndCoolDown(outlineIntervals(), totalMin);
  if (type === 'tempo') {
    const durationMin = Math.round(totalMin * TEMPO_WORK_FRACTION);
    return addWarmUpAndCoolDown([{ kind: 'work', name: 'Tempo', hrZone: 4, durationMin }], totalMin);
  }
  return [{ kind: 'work', name: SESSION_NAMES[type], hrZone: 2, durationMin: totalMin }];
}

export function createWorkout(type: SessionType, durationScale: number, context: CoachContext): Workout {
  const scaledMin = Math.round(BASE_DURATIONS_MIN[type] * durationScale);
  const totalMin = type === 'long' ? Math.min(scaledMin, getLongRunLimitMin(context)) : scaledMin;
  const steps = outlineSteps(type, totalMin).map(({ durationMin, ...step }) => ({
    ...step,
    ...getZoneRange(step.hrZone, context.maxHr),
    durationS: durationMin * 60,
  }));
  return { type, steps };
}

export function getWorkoutDurationS({ steps }: Workout): number {
  return calculateSum(steps.map((step) => step.durationS));
}

/** Returns the first work step, whose zone is the workout's target. */
export function getMainStep({ steps }: Workout): WorkoutStep {
  return steps.find((step) => step.kind === 'work') ?? steps[0];
}

export function estimateDistanceM({ steps }: Workout, averageSpeedMps: number): number {
  const stepDistancesM = steps.map(
    (step) => step.durationS * averageSpeedMps * ZONE_SPEED_FACTORS[step.hrZone],
  );
  return Math.round(calculateSum(stepDistancesM) / DISTANCE_PRECISION_M) * DISTANCE_PRECISION_M;
}
