import { getCumulativeDistances } from '../geo/line';
import { createPreviewLine } from '../geo/previewLine';
import { calculateElevationGainM } from './elevation';
import { generateTurns } from './generateTurns';
import type { Route, RoutePoint } from './types';

/** The fields of a route that follow from its points. */
type RouteAnalysis = Pick<Route, 'distanceM' | 'elevationGainM' | 'previewLine' | 'turns'>;

export function hasTwoDistinctPoints(points: readonly RoutePoint[]): boolean {
  return points.some(({ lat, lon }) => lat !== points[0].lat || lon !== points[0].lon);
}

/** `points` must hold at least two points. */
export function analyzeRoute(points: readonly RoutePoint[]): RouteAnalysis {
  const distancesM = getCumulativeDistances(points);
  return {
    distanceM: distancesM[points.length - 1],
    elevationGainM: calculateElevationGainM(points, distancesM),
    previewLine: createPreviewLine(points),
    turns: generateTurns(points, distancesM),
  };
}

/** Returns `route` from its finish to its start. Its turns have no path names. */
export function reverseRoute(route: Route): Route {
  const points = [...route.points].reverse();
  const waypointIndexes = route.waypointIndexes?.map((index) => points.length - 1 - index).reverse() ?? null;
  return { ...route, ...analyzeRoute(points), points, waypointIndexes };
}
