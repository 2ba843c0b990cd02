import type { DailyValue } from '@/domain/health/types';
import { addDaysToKey, type DayKey } from '@/utils/dayKey';
import { calculateMean } from '@/utils/math';
import type { HealthProfile } from './healthStore';

export const DEMO_DAY_COUNT = 42;
const SOURCE = 'Apple Watch';
const DAY_MS = 86_400_000;

const KINDS = ['hrv_sdnn', 'resting_hr', 'sleep_minutes', 'vo2max'] as const;
type DayValues = Record<(typeof KINDS)[number], number>;

/** Returns a value from −1 to 1 that depends only on `date` and `phase`. */
function getVariation(date: DayKey, phase: number): number {
  const dayNumber = Date.parse(date) / DAY_MS;
  return 0.6 * Math.sin(dayNumber * 0.8 + phase) + 0.4 * Math.sin(dayNumber * 2.3 + 2 * phase);
}

function getOrdinaryValues(date: DayKey): DayValues {
  return {
    hrv_sdnn: Math.round(58 + 7 * getVariation(date, 0)),
    resting_hr: Math.round(52 - 2.4 * getVariation(date, 0.4)),
    sleep_minutes: Math.round(430 + 60 * getVariation(date, 1)),
    vo2max: Math.round(450 + 4 * getVariation(date, 2)) / 10,
  };
}

function getPreviousHrvMean(today: DayKey): number {
  const dates = Array.from({ length: 7 }, (_, index) => addDaysToKey(today, -1 - index));
  return calculateMean(dates.map((date) => getOrdinaryValues(date).hrv_sdnn));
}

function getTodayValues(profile: 'recovered' | 'tired', today: DayKey): DayValues {
  const hrvMean = getPreviousHrvMean(today);
  // Readiness: recovered is 50 + 15 (HRV) + 10 (sleep) = 75; tired is 50 − 20 (resting heart rate) = 30.
  return profile === 'recovered'
    ? { hrv_sdnn: Math.round(hrvMean * 1.08), resting_hr: 51, sleep_minutes: 460, vo2max: 45 }
    : { hrv_sdnn: Math.round(hrvMean * 0.93), resting_hr: 64, sleep_minutes: 375, vo2max: 45 };
}

/** Returns six ordinary weeks, followed by the values of `profile` on `today`. */
export function generateProfileSamples(profile: HealthProfile, today: DayKey): DailyValue[] {
  if (profile === 'no_data' || profile === 'denied') return [];
  const dates = Array.from({ length: DEMO_DAY_COUNT + 1 }, (_, ageDays) => addDaysToKey(today, -ageDays));
  return dates.flatMap((date) => {
    const values = date === today ? getTodayValues(profile, today) : getOrdinaryValues(date);
    return KINDS.map((kind) => ({ kind, value: values[kind], date, source: SOURCE }));
  });
}
