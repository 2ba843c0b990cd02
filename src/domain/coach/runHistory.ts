import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { CoachRun, Plan } from './types';

export const RECOVERY_WINDOW_MS = 48 * millisecondsInHour;
export const WEEK_WINDOW_MS = 7 * millisecondsInDay;
/** No rule reads an older run. */
export const RUN_HISTORY_WINDOW_MS = 28 * millisecondsInDay;

/** Returns the `runs` that ended less than `windowMs` before `time`, the latest first. */
export function filterRunsInWindow(runs: readonly CoachRun[], time: number, windowMs: number): CoachRun[] {
  return runs
    .filter(({ endedAt }) => endedAt <= time && time - endedAt < windowMs)
    .sort((first, second) => second.endedAt - first.endedAt);
}

export function isHardSession(plan: Plan): plan is 'tempo' | 'intervals' {
  return plan === 'tempo' || plan === 'intervals';
}

/** Returns the tempo and interval sessions of the 7 days before `time`. */
export function listHardSessions(runs: readonly CoachRun[], time: number): CoachRun[] {
  return filterRunsInWindow(runs, time, WEEK_WINDOW_MS).filter((run) => isHardSession(run.sessionType));
}
