import { calculateSum } from '@/utils/math';
import type { Run } from '../recording/types';

/** 6:00 per kilometer, until the runner has saved a run. */
export const DEFAULT_SPEED_MPS = 1000 / 360;
export const RECENT_RUN_COUNT = 10;
/** A shorter run says little about the runner's pace. */
const MIN_RUN_DISTANCE_M = 500;
/** In an estimate, the recent speed weighs as much as this moving time of the current run. */
const RECENT_SPEED_WEIGHT_S = 120;

type Effort = Pick<Run, 'distanceM' | 'movingTimeS'>;

/** Returns the average speed of the latest runs. `runs` must be the latest first. */
export function calculateRecentSpeedMps(runs: readonly Effort[]): number {
  const recentRuns = runs
    .slice(0, RECENT_RUN_COUNT)
    .filter(({ distanceM, movingTimeS }) => distanceM >= MIN_RUN_DISTANCE_M && movingTimeS > 0);
  if (recentRuns.length === 0) return DEFAULT_SPEED_MPS;
  const distanceM = calculateSum(recentRuns.map((run) => run.distanceM));
  return distanceM / calculateSum(recentRuns.map((run) => run.movingTimeS));
}

/** Starts from `recentSpeedMps` and converges on the average speed of the current `run`. */
export function estimateRemainingS(run: Effort, remainingM: number, recentSpeedMps: number): number {
  const distanceM = run.distanceM + recentSpeedMps * RECENT_SPEED_WEIGHT_S;
  return (remainingM * (run.movingTimeS + RECENT_SPEED_WEIGHT_S)) / distanceM;
}
