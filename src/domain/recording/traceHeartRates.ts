import type { HeartRateReading } from '../health/types';
import type { Trace } from './types';

/** Outside a workout, a watch measures only every few minutes. */
const MAX_READING_OFFSET_MS = 120_000;

/** Gives each point the heart rate of the reading nearest in time. `readings` must be oldest first. */
export function addHeartRates(trace: Trace, readings: readonly HeartRateReading[]): Trace {
  if (readings.length === 0) return trace;
  let index = 0;
  return trace.map((segment) =>
    segment.map((point) => {
      const getOffsetMs = (reading: HeartRateReading): number => Math.abs(reading.timestamp - point.t);
      while (
        index + 1 < readings.length &&
        getOffsetMs(readings[index + 1]) <= getOffsetMs(readings[index])
      ) {
        index++;
      }
      const reading = readings[index];
      return getOffsetMs(reading) <= MAX_READING_OFFSET_MS
        ? { ...point, hr: Math.round(reading.bpm) }
        : point;
    }),
  );
}
