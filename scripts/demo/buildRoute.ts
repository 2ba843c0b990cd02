import { getDistanceM, type Coordinate } from '@/domain/geo/coordinate';
import { getCoordinateAtDistance, getCumulativeDistances } from '@/domain/geo/line';
import type { NewRoute } from '@/services/routes/routeLibrary';
import type { Router } from './createRouter';
import type { RoutePlan } from './routePlans';

const SAME_POINT_DISTANCE_M = 0.1;

function isSamePoint(first: Coordinate | undefined, second: Coordinate): boolean {
  return first !== undefined && getDistanceM(first, second) < SAME_POINT_DISTANCE_M;
}

/** Joins the legs between `stops`, leaving out the dead ends that a stop beside the course would cause. */
function joinLegs(router: Router, stops: Coordinate[]): { line: Coordinate[]; waypointIndexes: number[] } {
  const line = [stops[0]];
  const waypointIndexes: number[] = [];
  for (let stopIndex = 1; stopIndex < stops.length; stopIndex++) {
    const path = router.findPath(stops[stopIndex - 1], stops[stopIndex]);
    const leg = path.filter((point, index) => index > 0 && !isSamePoint(path[index - 1], point));
    while (isSamePoint(line.at(-2), leg[0])) {
      line.pop();
      leg.shift();
    }
    waypointIndexes.push(line.length - 1);
    line.push(...leg);
  }
  return { line, waypointIndexes: [...waypointIndexes, line.length - 1] };
}

/** One main climb with smaller hills on it, ending at the elevation of the start. */
function generateElevationM(relief: RoutePlan['relief'], fraction: number): number | null {
  if (!relief) return null;
  const mainClimb = Math.sin(Math.PI * fraction ** 1.2) ** 2;
  const hills = Math.sin(Math.PI * relief.hillCount * fraction) ** 2;
  return Number((relief.minM + (relief.maxM - relief.minM) * (0.6 * mainClimb + 0.4 * hills)).toFixed(1));
}

function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
}

export function buildRoute(router: Router, { name, source, stops, relief, bookmarks }: RoutePlan): NewRoute {
  const nodes = stops.map(([lat, lon]) => router.findNearestNode({ lat, lon }));
  const { line, waypointIndexes } = joinLegs(router, nodes);
  const distancesM = getCumulativeDistances(line);
  const lengthM = distancesM[line.length - 1];
  return {
    name,
    source,
    points: line.map((point, index) => ({
      ...roundCoordinate(point),
      ele: generateElevationM(relief, distancesM[index] / lengthM),
    })),
    waypointIndexes: source === 'planned' ? waypointIndexes : undefined,
    waypoints: bookmarks.map(({ fraction, ...details }) => ({
      ...details,
      ...roundCoordinate(getCoordinateAtDistance(line, distancesM, fraction * lengthM)),
    })),
  };
}
