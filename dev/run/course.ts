import { getDistanceM, offsetCoordinate, type Coordinate } from '@/domain/geo/coordinate';
import { findSegmentIndex, getCoordinateAtDistance, getCumulativeDistances } from '@/domain/geo/line';
import type { RoutePoint } from '@/domain/routes/types';

/** In Slottsskogen, Gothenburg. */
const IDLE_POSITION: Coordinate = { lat: 57.685, lon: 11.945 };

const LOOP_POINT_COUNT = 180;
const LOOP_RADIUS_M = 300;
const EXIT_DIRECTION_COUNT = 16;
const CLEARANCE_SAMPLE_SPACING_M = 10;

/** The line that the simulated runner follows. */
export interface Course {
  points: readonly RoutePoint[];
  distancesM: Float64Array;
  lengthM: number;
}

export function createCourse(points: readonly RoutePoint[]): Course {
  const distancesM = getCumulativeDistances(points);
  return { points, distancesM, lengthM: distancesM[points.length - 1] };
}

function createLoopPoint(angleRad: number): RoutePoint {
  const radiusM = LOOP_RADIUS_M + 45 * Math.sin(3 * angleRad) + 14 * Math.sin(8 * angleRad);
  const eastM = radiusM * Math.cos(angleRad) - LOOP_RADIUS_M;
  const northM = 1.3 * radiusM * Math.sin(angleRad);
  return { ...offsetCoordinate(IDLE_POSITION, eastM, northM), ele: 38 - 14 * Math.cos(angleRad) };
}

/** A winding loop that starts and ends at the idle position. */
export const FREE_RUN_COURSE = createCourse(
  Array.from({ length: LOOP_POINT_COUNT + 1 }, (_, index) =>
    createLoopPoint((2 * Math.PI * index) / LOOP_POINT_COUNT),
  ),
);

/** Returns the point `distanceM` along `course`, moved by `offsetM` in the direction `offsetAngleRad`. */
export function getCoursePosition(
  { points, distancesM }: Course,
  { distanceM, offsetM, offsetAngleRad }: { distanceM: number; offsetM: number; offsetAngleRad: number },
): RoutePoint {
  const onCourse = getCoordinateAtDistance(points, distancesM, distanceM);
  return {
    ...offsetCoordinate(onCourse, offsetM * Math.cos(offsetAngleRad), offsetM * Math.sin(offsetAngleRad)),
    ele: points[findSegmentIndex(distancesM, distanceM)].ele,
  };
}

function getClearanceM({ points, distancesM, lengthM }: Course, position: Coordinate): number {
  let clearanceM = Infinity;
  for (let distanceM = 0; distanceM <= lengthM; distanceM += CLEARANCE_SAMPLE_SPACING_M) {
    const sample = getCoordinateAtDistance(points, distancesM, distanceM);
    clearanceM = Math.min(clearanceM, getDistanceM(position, sample));
  }
  return clearanceM;
}

/** Returns the direction that ends farthest from the whole course, which may bend back beside itself. */
export function findExitAngleRad(course: Course, distanceM: number, offsetM: number): number {
  const candidates = Array.from({ length: EXIT_DIRECTION_COUNT }, (_, index) => {
    const offsetAngleRad = (2 * Math.PI * index) / EXIT_DIRECTION_COUNT;
    const position = getCoursePosition(course, { distanceM, offsetM, offsetAngleRad });
    return { offsetAngleRad, clearanceM: getClearanceM(course, position) };
  });
  return candidates.sort((a, b) => b.clearanceM - a.clearanceM)[0].offsetAngleRad;
}
