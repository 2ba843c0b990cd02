import { addDaysToKey, getDayKey, type DayKey } from '@/utils/dayKey';
import { calculateSum, clamp } from '@/utils/math';
import {
  getHrvSeries,
  getRestingHrSeries,
  getSleepSeries,
  getVo2MaxSeries,
  SAMPLE_HISTORY_DAY_COUNT,
  type HealthSeries,
} from './healthSeries';
import { filterRunsInWindow, listHardSessions, RECOVERY_WINDOW_MS } from './runHistory';
import type { CoachContext, CoachInputs, ComparedValue, DatedValue } from './types';

export const BASE_SCORE = 50;
const HIGH_HRV_POINTS = 15;
const LOW_HRV_POINTS = -15;
const LOW_HRV_RATIO = 0.9;
const RESTING_HR_STEP_BPM = 5;
const RESTING_HR_STEP_POINTS = -10;
export const FULL_SLEEP_MIN = 420;
const FULL_SLEEP_POINTS = 10;
const SHORT_SLEEP_MIN = 360;
const SHORT_SLEEP_POINTS = -15;
const RECENT_RUN_POINTS = -10;
/** Absorbs the floating-point error of a mean, so that a value exactly on a threshold reaches it. */
const TOLERANCE = 1e-9;

export const HIGHEST_SCORE = BASE_SCORE + HIGH_HRV_POINTS + FULL_SLEEP_POINTS;

export const READINESS_BANDS = ['rest', 'easy', 'steady', 'peak'] as const;
export type ReadinessBand = (typeof READINESS_BANDS)[number];

export const BAND_MIN_SCORES: Record<ReadinessBand, number> = { rest: 0, easy: 35, steady: 55, peak: 75 };

export function getReadinessBand(score: number): ReadinessBand {
  return READINESS_BANDS.findLast((band) => score >= BAND_MIN_SCORES[band]) ?? 'rest';
}

function scoreHrv(value: number, baseline: number): number {
  const ratio = value / baseline + TOLERANCE;
  if (ratio >= 1) return HIGH_HRV_POINTS;
  return ratio < LOW_HRV_RATIO ? LOW_HRV_POINTS : 0;
}

function scoreRestingHr(value: number, baseline: number): number {
  const stepCount = Math.floor((value - baseline) / RESTING_HR_STEP_BPM + TOLERANCE);
  return stepCount > 0 ? stepCount * RESTING_HR_STEP_POINTS : 0;
}

export function scoreSleep(sleepMin: number): number {
  if (sleepMin >= FULL_SLEEP_MIN) return FULL_SLEEP_POINTS;
  return sleepMin < SHORT_SLEEP_MIN ? SHORT_SLEEP_POINTS : 0;
}

function findLatestValue({ values }: HealthSeries, earliestDate: DayKey): DatedValue | null {
  return values.findLast(({ date }) => date >= earliestDate) ?? null;
}

function compareWithBaseline(
  series: HealthSeries,
  earliestDate: DayKey,
  scoreValue: (value: number, baseline: number) => number,
): ComparedValue | null {
  const latest = findLatestValue(series, earliestDate);
  if (!latest) return null;
  const { baseline } = series;
  return { ...latest, baseline, contribution: baseline === null ? 0 : scoreValue(latest.value, baseline) };
}

export function collectInputs({ now, samples, runs }: CoachContext): CoachInputs {
  const today = getDayKey(now);
  const yesterday = addDaysToKey(today, -1);
  const sleep = findLatestValue(getSleepSeries(samples, today), today);
  const recentRuns = filterRunsInWindow(runs, now, RECOVERY_WINDOW_MS);
  const hardSessions = listHardSessions(runs, now);
  return {
    hrv: compareWithBaseline(getHrvSeries(samples, today), today, scoreHrv),
    restingHr: compareWithBaseline(getRestingHrSeries(samples, today), yesterday, scoreRestingHr),
    sleep: sleep && { ...sleep, contribution: scoreSleep(sleep.value) },
    vo2Max: findLatestValue(getVo2MaxSeries(samples, today), addDaysToKey(today, -SAMPLE_HISTORY_DAY_COUNT)),
    recentRuns: {
      count: recentRuns.length,
      lastEndedAt: recentRuns.at(0)?.endedAt ?? null,
      contribution: calculateSum(recentRuns.map(() => RECENT_RUN_POINTS)),
    },
    hardSessions: { count: hardSessions.length, lastEndedAt: hardSessions.at(0)?.endedAt ?? null },
  };
}

export function calculateReadiness({ hrv, restingHr, sleep, recentRuns }: CoachInputs): number {
  const contributions = [hrv, restingHr, sleep, recentRuns].map((input) => input?.contribution ?? 0);
  return clamp(BASE_SCORE + calculateSum(contributions), 0, 100);
}

export function hasHealthInputs({ hrv, restingHr, sleep, vo2Max }: CoachInputs): boolean {
  return [hrv, restingHr, sleep, vo2Max].some((input) => input !== null);
}
