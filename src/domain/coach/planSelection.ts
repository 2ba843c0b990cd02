import { getReadinessBand } from './readiness';
import { filterRunsInWindow, listHardSessions, RECOVERY_WINDOW_MS, WEEK_WINDOW_MS } from './runHistory';
import type { CoachRun, Plan } from './types';

export const MAX_HARD_SESSION_COUNT = 2;
const VERY_LONG_RUN_DURATION_S = 150 * 60;
const VERY_LONG_RUN_DISTANCE_M = 30_000;

/** A plan and the rule that decided it. */
export type PlanDecision =
  | { reason: 'readiness'; plan: Plan }
  | { reason: 'hard_session_limit'; plan: 'easy' | 'long'; hardSessionCount: number }
  | { reason: 'recovery_limit'; plan: 'rest' | 'easy'; veryLongRun: CoachRun };

export function isVeryLongRun({ movingTimeS, distanceM }: CoachRun): boolean {
  return movingTimeS >= VERY_LONG_RUN_DURATION_S || distanceM >= VERY_LONG_RUN_DISTANCE_M;
}

/** `planTime` is the earliest time at which the planned run can start. */
export function selectPlan(
  readinessScore: number,
  runs: readonly CoachRun[],
  planTime: number,
): PlanDecision {
  const band = getReadinessBand(readinessScore);
  const recentRuns = filterRunsInWindow(runs, planTime, RECOVERY_WINDOW_MS);
  const veryLongRun = recentRuns.find(isVeryLongRun);
  if (veryLongRun) return { reason: 'recovery_limit', plan: band === 'rest' ? 'rest' : 'easy', veryLongRun };
  if (band === 'rest' || band === 'easy') return { reason: 'readiness', plan: band };

  const weekRuns = filterRunsInWindow(runs, planTime, WEEK_WINDOW_MS);
  const hasLongRun = weekRuns.some((run) => run.sessionType === 'long');
  const hardSessionCount = listHardSessions(runs, planTime).length;
  if (hardSessionCount >= MAX_HARD_SESSION_COUNT) {
    return { reason: 'hard_session_limit', plan: hasLongRun ? 'easy' : 'long', hardSessionCount };
  }
  if (band === 'peak') return { reason: 'readiness', plan: 'intervals' };
  return { reason: 'readiness', plan: hasLongRun ? 'tempo' : 'long' };
}
