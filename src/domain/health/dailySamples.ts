import { groupByKey } from '@/utils/array';
import { getDayKey } from '@/utils/dayKey';
import { calculateMean } from '@/utils/math';
import type { DailyValue, HealthSample, Measurement } from './types';

/** The id derives from kind, date and source, so reading the same records again yields the same rows. */
export function createSample(dailyValue: DailyValue): HealthSample {
  return { id: `${dailyValue.kind}:${dailyValue.date}:${dailyValue.source}`, ...dailyValue };
}

/** Returns the mean of each local date, kind and source. Values that are not positive are skipped. */
export function summarizeMeasurements(measurements: readonly Measurement[]): HealthSample[] {
  const samples = measurements
    .filter(({ value }) => Number.isFinite(value) && value > 0)
    .map(({ kind, value, timestamp, source }) =>
      createSample({ kind, value, date: getDayKey(timestamp), source }),
    );
  return Array.from(groupByKey(samples, ({ id }) => id).values(), (group) => ({
    ...group[0],
    value: calculateMean(group.map(({ value }) => value)),
  }));
}
