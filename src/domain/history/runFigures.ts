import type { Run } from '../recording/types';

/** A shorter run was probably started by accident. */
const MIN_MOVING_TIME_S = 60;

export function isVeryShortRun(run: Pick<Run, 'movingTimeS'>): boolean {
  return run.movingTimeS < MIN_MOVING_TIME_S;
}

export function getAverageSpeedMps(run: Pick<Run, 'distanceM' | 'movingTimeS'>): number | null {
  return run.movingTimeS > 0 ? run.distanceM / run.movingTimeS : null;
}

/** Steps per minute of moving time; null without steps, and for a run too short to have a rhythm. */
export function getCadenceSpm(run: Pick<Run, 'movingTimeS' | 'stepCount'>): number | null {
  return run.stepCount && !isVeryShortRun(run) ? Math.round((run.stepCount * 60) / run.movingTimeS) : null;
}
