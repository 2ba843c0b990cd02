import type { DayKey } from '@/utils/dayKey';

export const HEALTH_SAMPLE_KINDS = [
  'vo2max',
  'resting_hr',
  'hrv_sdnn',
  'hrv_rmssd',
  'sleep_minutes',
  'hr',
] as const;

/** Units: VO2 Max in ml/(kg·min), heart rates in bpm, HRV in milliseconds, sleep in minutes. */
export type HealthSampleKind = (typeof HEALTH_SAMPLE_KINDS)[number];

/** One day's value of one kind from one source. Sleep has one value a day, merged across sources. */
export interface DailyValue {
  kind: HealthSampleKind;
  value: number;
  /** For sleep, the date of waking. */
  date: DayKey;
  source: string;
}

export interface HealthSample extends DailyValue {
  id: string;
}

/** Epoch milliseconds. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

/** One record of the health store. */
export interface Measurement {
  kind: HealthSampleKind;
  value: number;
  timestamp: number;
  source: string;
}

/** A period spent asleep. Periods may overlap, even within one source. */
export interface SleepInterval extends TimeRange {
  source: string;
}

export interface HeartRateReading {
  timestamp: number;
  bpm: number;
}
