import { groupByKey } from '@/utils/array';
import { addDaysToKey, type DayKey } from '@/utils/dayKey';
import { calculateMean } from '@/utils/math';
import type { DailyValue, HealthSampleKind } from '../health/types';
import type { DatedValue } from './types';

/** The age limit of a VO2 Max value. No rule reads an older sample. */
export const SAMPLE_HISTORY_DAY_COUNT = 90;
const MIN_BASELINE_DAY_COUNT = 3;
const HRV_BASELINE_DAY_COUNT = 7;
const RESTING_HR_BASELINE_DAY_COUNT = 28;

/** One value per day up to a given day, oldest first, and the baseline for that day. */
export interface HealthSeries {
  values: DatedValue[];
  baseline: number | null;
}

type Aggregate = (values: number[]) => number;

function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

function filterSamples(
  samples: readonly DailyValue[],
  kinds: HealthSampleKind[],
  today: DayKey,
): DailyValue[] {
  return samples.filter(({ kind, date, value }) => kinds.includes(kind) && date <= today && value > 0);
}

function aggregateByDay(samples: DailyValue[], aggregate: Aggregate): DatedValue[] {
  return [...groupByKey(samples, (sample) => sample.date)]
    .map(([date, group]) => ({ date, value: aggregate(group.map((sample) => sample.value)) }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

function calculateBaseline(
  values: DatedValue[],
  today: DayKey,
  dayCount: number,
  aggregate: Aggregate,
): number | null {
  const firstDay = addDaysToKey(today, -dayCount);
  const previousValues = values.filter(({ date }) => date >= firstDay && date < today);
  if (previousValues.length < MIN_BASELINE_DAY_COUNT) return null;
  return aggregate(previousValues.map(({ value }) => value));
}

/**
 * SDNN and RMSSD, and the values of two devices, are not comparable, so this selects one kind and source:
 * the longest series that can be scored today, else the longest with a value today, else the longest.
 */
export function getHrvSeries(samples: readonly DailyValue[], today: DayKey): HealthSeries {
  const hrvSamples = filterSamples(samples, ['hrv_sdnn', 'hrv_rmssd'], today);
  const candidates = [...groupByKey(hrvSamples, ({ kind, source }) => `${kind}/${source}`).values()]
    .map((group) => aggregateByDay(group, calculateMean))
    .sort((first, second) => second.length - first.length)
    .map((values) => ({
      values,
      baseline: calculateBaseline(values, today, HRV_BASELINE_DAY_COUNT, calculateMean),
    }));
  const currentCandidates = candidates.filter(({ values }) => values.at(-1)?.date === today);
  return (
    currentCandidates.find(({ baseline }) => baseline !== null) ??
    currentCandidates.at(0) ??
    candidates.at(0) ?? { values: [], baseline: null }
  );
}

export function getRestingHrSeries(samples: readonly DailyValue[], today: DayKey): HealthSeries {
  const values = aggregateByDay(filterSamples(samples, ['resting_hr'], today), calculateMean);
  return {
    values,
    baseline: calculateBaseline(values, today, RESTING_HR_BASELINE_DAY_COUNT, calculateMedian),
  };
}

/** In whole minutes. A sample is the total of a night, so two samples of one date are not added. */
export function getSleepSeries(samples: readonly DailyValue[], today: DayKey): HealthSeries {
  const sleepSamples = filterSamples(samples, ['sleep_minutes'], today);
  return {
    values: aggregateByDay(sleepSamples, (totals) => Math.floor(Math.max(...totals))),
    baseline: null,
  };
}

export function getVo2MaxSeries(samples: readonly DailyValue[], today: DayKey): HealthSeries {
  return { values: aggregateByDay(filterSamples(samples, ['vo2max'], today), calculateMean), baseline: null };
}
