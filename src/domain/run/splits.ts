import { METERS_PER_UNIT, type Units } from '@/utils/units';
import type { RecorderState } from '../recording/recorder';

/** The moving time at the last full kilometer and mile. Both are kept, as the units can change mid-run. */
export type SplitTimes = Record<Units, number>;

export interface SplitEvent {
  type: 'split';
  /** The number of full kilometers or miles. */
  splitCount: number;
  durationS: number;
}

function countSplits({ distanceM }: RecorderState, units: Units): number {
  return Math.floor(distanceM / METERS_PER_UNIT[units]);
}

/** Returns the moving time at which the step from `before` to `after` completed a split, if it did. */
function findSplitTimeS(before: RecorderState, after: RecorderState, units: Units): number | null {
  const splitM = countSplits(after, units) * METERS_PER_UNIT[units];
  if (splitM <= before.distanceM) return null;
  const fraction = (splitM - before.distanceM) / (after.distanceM - before.distanceM);
  return before.movingTimeS + fraction * (after.movingTimeS - before.movingTimeS);
}

export function advanceSplits(
  previousTimes: SplitTimes,
  before: RecorderState,
  after: RecorderState,
  units: Units,
): { splitTimes: SplitTimes; event?: SplitEvent } {
  if (after.distanceM === before.distanceM) return { splitTimes: previousTimes };
  const splitTimes = {
    km: findSplitTimeS(before, after, 'km') ?? previousTimes.km,
    mi: findSplitTimeS(before, after, 'mi') ?? previousTimes.mi,
  };
  const splitCount = countSplits(after, units);
  // A long tunnel can complete several splits in one step.
  const newSplitCount = splitCount - countSplits(before, units);
  if (newSplitCount === 0) return { splitTimes };
  const durationS = (splitTimes[units] - previousTimes[units]) / newSplitCount;
  return { splitTimes, event: { type: 'split', splitCount, durationS } };
}
