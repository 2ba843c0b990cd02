import { millisecondsInHour } from 'date-fns/constants';
import type { FinishedRun } from '@/domain/coach/finishedRun';
import type { CoachContext, CoachRun } from '@/domain/coach/types';
import type { DailyValue, HealthSampleKind } from '@/domain/health/types';
import { addDaysToKey, getDayKey } from '@/utils/dayKey';
import { TEST_START_TIME } from '../fakes/core/clock';

export const TEST_DAY = getDayKey(TEST_START_TIME);

type ValuesByKind = Partial<Record<HealthSampleKind, number>>;

/** Readiness 75. */
export const RECOVERED_VALUES: ValuesByKind = { hrv_sdnn: 66, resting_hr: 50, sleep_minutes: 460 };
/** Readiness 60. */
export const STEADY_VALUES: ValuesByKind = { hrv_sdnn: 57, resting_hr: 50, sleep_minutes: 460 };
/** Readiness 30. */
export const TIRED_VALUES: ValuesByKind = { hrv_sdnn: 57, resting_hr: 61, sleep_minutes: 380 };

export function createDailyValue(
  kind: HealthSampleKind,
  value: number,
  ageDays = 0,
  source = 'Watch',
): DailyValue {
  return { kind, value, source, date: addDaysToKey(TEST_DAY, -ageDays) };
}

/** A week with an HRV of 60 ms and a resting heart rate of 50 bpm, then `todayValues` on `TEST_DAY`. */
export function createSamples(todayValues: ValuesByKind = {}): DailyValue[] {
  return [
    ...[1, 2, 3, 4, 5, 6, 7].flatMap((ageDays) => [
      createDailyValue('hrv_sdnn', 60, ageDays),
      createDailyValue('resting_hr', 50, ageDays),
    ]),
    ...Object.entries(todayValues).map(([kind, value]) => createDailyValue(kind as HealthSampleKind, value)),
  ];
}

/** An easy run of 7 km in 40 min that ended `ageHours` before `TEST_START_TIME`. */
export function createCoachRun(ageHours: number, overrides: Partial<CoachRun> = {}): CoachRun {
  const endedAt = TEST_START_TIME - ageHours * millisecondsInHour;
  return { endedAt, movingTimeS: 2400, distanceM: 7000, sessionType: 'easy', ...overrides };
}

export function createCoachContext(overrides: Partial<CoachContext> = {}): CoachContext {
  return { now: TEST_START_TIME, maxHr: 190, units: 'km', samples: [], runs: [], ...overrides };
}

/** A free run that has just ended and sets no record. */
export function createFinishedRun(overrides: Partial<FinishedRun> = {}): FinishedRun {
  return {
    ...createCoachRun(0),
    id: 'finished-run',
    routeName: null,
    isRouteCompleted: false,
    elevationGainM: null,
    startedWorkout: null,
    plannedWorkout: null,
    highIntensityS: null,
    previousBests: { longestDistanceM: 15_000, routeBest: null },
    ...overrides,
  };
}
