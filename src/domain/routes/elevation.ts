import { getCumulativeDistances } from '../geo/line';
import type { RoutePoint } from './types';

const SMOOTHING_RADIUS_M = 50;
/** A change of 2 m or less is noise. The excess absorbs the rounding error of the running sum. */
const NOISE_LIMIT_M = 2 + 1e-6;

/**
 * Averages each point's elevation over the points within 50 m along the line. A point without an
 * elevation stays null and does not count towards its neighbors' average.
 */
function smoothElevations(points: readonly RoutePoint[], distancesM: ArrayLike<number>): (number | null)[] {
  let startIndex = 0;
  let endIndex = 0;
  let sumM = 0;
  let sampleCount = 0;

  return points.map((point, index) => {
    while (endIndex < points.length && distancesM[endIndex] - distancesM[index] <= SMOOTHING_RADIUS_M) {
      const { ele } = points[endIndex++];
      if (ele === null) continue;
      sumM += ele;
      sampleCount++;
    }
    while (distancesM[index] - distancesM[startIndex] > SMOOTHING_RADIUS_M) {
      const { ele } = points[startIndex++];
      if (ele === null) continue;
      sumM -= ele;
      sampleCount--;
    }
    return point.ele === null ? null : sumM / sampleCount;
  });
}

export interface ElevationSample {
  distanceM: number;
  elevationM: number;
  /** The sum of the rises above 2 m up to this sample, each measured from the last accepted elevation. */
  gainM: number;
}

/** Returns the smoothed elevation of each point that has one. */
export function createElevationProfile(
  points: readonly RoutePoint[],
  distancesM: ArrayLike<number> = getCumulativeDistances(points),
): ElevationSample[] {
  const profile: ElevationSample[] = [];
  let acceptedM: number | undefined;
  let gainM = 0;
  smoothElevations(points, distancesM).forEach((elevationM, index) => {
    if (elevationM === null) return;
    acceptedM ??= elevationM;
    if (Math.abs(elevationM - acceptedM) > NOISE_LIMIT_M) {
      gainM += Math.max(0, elevationM - acceptedM);
      acceptedM = elevationM;
    }
    profile.push({ distanceM: distancesM[index], elevationM, gainM });
  });
  return profile;
}

/** Returns null when no point has an elevation. */
export function calculateElevationGainM(
  points: readonly RoutePoint[],
  distancesM?: ArrayLike<number>,
): number | null {
  return createElevationProfile(points, distancesM).at(-1)?.gainM ?? null;
}
