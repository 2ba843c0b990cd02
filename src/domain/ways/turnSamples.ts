import { getBearingDeg, type Coordinate } from '../geo/coordinate';
import { getCoordinateAtDistance, getCumulativeDistances } from '../geo/line';
import type { Turn } from '../routes/types';
import type { RouteSample } from './findWayName';

/** Far enough past a junction to be clear of its other arms. */
const SAMPLE_OFFSET_M = 25;
const BEARING_HALF_SPAN_M = 5;

/** Returns, for each of `turns`, a sample of the route between it and the next turn. */
export function getTurnSamples(points: readonly Coordinate[], turns: readonly Turn[]): RouteSample[] {
  const distancesM = getCumulativeDistances(points);
  const getCoordinate = (distanceM: number): Coordinate =>
    getCoordinateAtDistance(points, distancesM, distanceM);
  return turns.map((turn, index) => {
    const legLengthM = (turns[index + 1]?.distanceM ?? Infinity) - turn.distanceM;
    const distanceM = turn.distanceM + Math.min(SAMPLE_OFFSET_M, legLengthM / 2);
    const bearingDeg = getBearingDeg(
      getCoordinate(distanceM - BEARING_HALF_SPAN_M),
      getCoordinate(distanceM + BEARING_HALF_SPAN_M),
    );
    return { ...getCoordinate(distanceM), bearingDeg };
  });
}
