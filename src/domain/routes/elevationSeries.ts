import { clamp } from '@/utils/math';
import { getCumulativeDistances } from '../geo/line';
import { createElevationProfile } from './elevation';
import type { RoutePoint } from './types';

/** About one sample for every two pixels of a phone's width. */
const SAMPLE_COUNT = 200;

interface ElevationSeries {
  /** Evenly spaced from the start to the finish: `x` is the distance and `y` the elevation, in meters. */
  points: { x: number; y: number }[];
  minM: number;
  maxM: number;
}

/** Resamples the smoothed profile for a chart. Returns null when no point has an elevation. */
export function createElevationSeries(routePoints: readonly RoutePoint[]): ElevationSeries | null {
  const distancesM = getCumulativeDistances(routePoints);
  const profile = createElevationProfile(routePoints, distancesM);
  if (profile.length === 0) return null;

  let index = 0;
  const points = Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
    const x = (distancesM[distancesM.length - 1] * sampleIndex) / (SAMPLE_COUNT - 1);
    while (index < profile.length - 1 && profile[index].distanceM < x) index++;
    const from = profile[Math.max(0, index - 1)];
    const to = profile[index];
    const spanM = to.distanceM - from.distanceM;
    const fraction = spanM > 0 ? clamp((x - from.distanceM) / spanM, 0, 1) : 0;
    return { x, y: from.elevationM + (to.elevationM - from.elevationM) * fraction };
  });

  // The extremes come from the whole profile, because a summit can lie between two samples.
  let minM = Infinity;
  let maxM = -Infinity;
  for (const { elevationM } of profile) {
    minM = Math.min(minM, elevationM);
    maxM = Math.max(maxM, elevationM);
  }
  return { points, minM, maxM };
}
