import { addDaysToKey, getDayKey, type DayKey } from '@/utils/dayKey';
import { calculateMean } from '@/utils/math';
import {
  getHrvSeries,
  getRestingHrSeries,
  getSleepSeries,
  getVo2MaxSeries,
  type HealthSeries,
} from './healthSeries';
import { FULL_SLEEP_MIN } from './readiness';
import type { CoachContext, CoachMessageSummary, CoachRun, DatedValue } from './types';
import { REFERENCE_VO2_MAX } from './workouts';

export const TREND_DAY_COUNT = 28;

export const TREND_INPUTS = ['hrv', 'sleep', 'resting-hr', 'vo2-max', 'runs'] as const;
export type TrendInput = (typeof TREND_INPUTS)[number];

export interface Trend {
  /** The last `TREND_DAY_COUNT` days, oldest first. */
  days: DayKey[];
  /** One for each of `days` that has a value, oldest first. */
  values: DatedValue[];
  /** The value that today's is compared with. */
  baseline: number | null;
}

function limitToTrendDays({ values, baseline }: HealthSeries, today: DayKey): Trend {
  const days = Array.from({ length: TREND_DAY_COUNT }, (_, index) =>
    addDaysToKey(today, index + 1 - TREND_DAY_COUNT),
  );
  return { days, baseline, values: days.flatMap((day) => values.find(({ date }) => date === day) ?? []) };
}

function createTrendAgainstMean(values: DatedValue[], today: DayKey): Trend {
  const trend = limitToTrendDays({ values, baseline: null }, today);
  if (trend.values.length === 0) return trend;
  return { ...trend, baseline: calculateMean(trend.values.map(({ value }) => value)) };
}

/** The distance of each day with a run. */
function createDistanceTrend(runs: readonly CoachRun[], today: DayKey): Trend {
  const distancesM = new Map<DayKey, number>();
  for (const { endedAt, distanceM } of runs) {
    const date = getDayKey(endedAt);
    distancesM.set(date, (distancesM.get(date) ?? 0) + distanceM);
  }
  const values = [...distancesM].map(([date, value]) => ({ date, value }));
  return createTrendAgainstMean(values, today);
}

export function createInputTrend(input: TrendInput, { samples, runs, now }: CoachContext): Trend {
  const today = getDayKey(now);
  switch (input) {
    case 'hrv':
      return limitToTrendDays(getHrvSeries(samples, today), today);
    case 'resting-hr':
      return limitToTrendDays(getRestingHrSeries(samples, today), today);
    case 'sleep':
      return limitToTrendDays({ ...getSleepSeries(samples, today), baseline: FULL_SLEEP_MIN }, today);
    case 'vo2-max':
      return limitToTrendDays({ ...getVo2MaxSeries(samples, today), baseline: REFERENCE_VO2_MAX }, today);
    case 'runs':
      return createDistanceTrend(runs, today);
  }
}

/** The score of each day's first message. `messages` are newest first. */
export function createReadinessTrend(messages: readonly CoachMessageSummary[], today: DayKey): Trend {
  const values = messages.map(({ dayKey, readinessScore }) => ({ date: dayKey, value: readinessScore }));
  return createTrendAgainstMean(values.reverse(), today);
}
