import { getDayKey } from '@/utils/dayKey';
import { calculateMean } from '@/utils/math';
import type { DailyValue, HealthSample, Measurement } from './types';

/** The id derives from kind, date and source, so reading the same records again yields the same rows. */
export function createSample(dailyValue: DailyValue): HealthSample {
  return { id: `${dailyValue.kind}:${dailyValue.date}:${dailyValue.source}`, ...dailyValue };
}

/** Returns the mean of each local date, kind and source. Values that are not positive are skipped. */
export function summarizeMeasurements(measurements: readonly Measurement[]): HealthSample[] {
  const groups = new Map<string, { sample: HealthSample; values: number[] }>();
  for (const { kind, value, timestamp, source } of measurements) {
    if (!Number.isFinite(value) || value <= 0) continue;
    const sample = createSample({ kind, value, date: getDayKey(timestamp), source });
    const group = groups.get(sample.id) ?? { sample, values: [] };
    group.values.push(value);
    groups.set(sample.id, group);
  }
  return [...groups.values()].map(({ sample, values }) => ({ ...sample, value: calculateMean(values) }));
}
