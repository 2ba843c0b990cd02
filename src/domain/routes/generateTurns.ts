import { getDistanceM, type Coordinate } from '../geo/coordinate';
import { getCoordinateAtDistance, getCumulativeDistances } from '../geo/line';
import { findTurnPoints, MIN_TURN_DEG, TURN_WINDOW_M, type TurnPoint } from './turnPoints';
import type { Turn, TurnDirection } from './types';

const MAX_SLIGHT_TURN_DEG = 60;
const MAX_NORMAL_TURN_DEG = 150;

/** A U-turn retraces the line when its legs are at most `separationM` apart, `reachM` from the turn. */
const RETRACE_LIMITS = [
  // A drawn line repeats its own points, even on a short spur.
  { reachM: 10, separationM: 0.5 },
  // A recorded line returns within the GPS error, while the legs of a hairpin diverge.
  { reachM: 50, separationM: 6 },
];

function getAngleDeg(turnPoint: TurnPoint): number {
  return Math.abs(turnPoint.bearingChangeDeg);
}

/** Near 180°, noise decides both the sign of a bearing change and which point has the largest one. */
function areBothUTurns(first: TurnPoint, second: TurnPoint): boolean {
  return Math.min(getAngleDeg(first), getAngleDeg(second)) > MAX_NORMAL_TURN_DEG;
}

function areNeighbors(previous: TurnPoint, next: TurnPoint): boolean {
  const hasSameSign = previous.bearingChangeDeg * next.bearingChangeDeg > 0;
  return next.offsetM - previous.offsetM <= TURN_WINDOW_M && (hasSameSign || areBothUTurns(previous, next));
}

/** On a dense line, two close corners are joined by turn points, with a dip in the angle between them. */
function isSecondCorner(peak: TurnPoint, dipDeg: number, next: TurnPoint): boolean {
  const depthDeg = Math.min(getAngleDeg(peak), getAngleDeg(next)) - dipDeg;
  return depthDeg >= MIN_TURN_DEG && next.offsetM - peak.offsetM > TURN_WINDOW_M;
}

function isSharper(next: TurnPoint, peak: TurnPoint): boolean {
  return areBothUTurns(next, peak) ? next.chordM > peak.chordM : getAngleDeg(next) > getAngleDeg(peak);
}

/** Merges each run of neighboring turn points into its peak. */
function selectPeaks(turnPoints: TurnPoint[]): TurnPoint[] {
  const peaks: TurnPoint[] = [];
  let dipDeg = Infinity;
  turnPoints.forEach((turnPoint, index) => {
    const peak = peaks.at(-1);
    if (!peak || !areNeighbors(turnPoints[index - 1], turnPoint) || isSecondCorner(peak, dipDeg, turnPoint)) {
      peaks.push(turnPoint);
      dipDeg = Infinity;
    } else if (isSharper(turnPoint, peak)) {
      peaks[peaks.length - 1] = turnPoint;
      dipDeg = Infinity;
    } else {
      dipDeg = Math.min(dipDeg, getAngleDeg(turnPoint));
    }
  });
  return peaks;
}

function classifyTurn(turnPoint: TurnPoint): TurnDirection {
  const side = turnPoint.bearingChangeDeg > 0 ? 'right' : 'left';
  if (getAngleDeg(turnPoint) > MAX_NORMAL_TURN_DEG) return 'u_turn';
  return getAngleDeg(turnPoint) > MAX_SLIGHT_TURN_DEG ? side : `slight_${side}`;
}

function isRetraced(points: readonly Coordinate[], distancesM: ArrayLike<number>, turnM: number): boolean {
  const shorterLegM = Math.min(turnM, distancesM[points.length - 1] - turnM);
  return RETRACE_LIMITS.some(({ reachM, separationM }) => {
    const legM = Math.min(reachM, shorterLegM);
    const before = getCoordinateAtDistance(points, distancesM, turnM - legM);
    const after = getCoordinateAtDistance(points, distancesM, turnM + legM);
    return getDistanceM(before, after) <= separationM;
  });
}

/** Returns the turns of a line of at least two points, in order. The last one is always `arrive`. */
export function generateTurns(
  points: readonly Coordinate[],
  distancesM: ArrayLike<number> = getCumulativeDistances(points),
): Turn[] {
  const finish = { pointIndex: points.length - 1, bearingChangeDeg: 0, direction: 'arrive' as const };
  const corners = selectPeaks(findTurnPoints(points, distancesM)).map((peak) => ({
    ...peak,
    direction: classifyTurn(peak),
  }));
  return [...corners, finish].map(({ pointIndex, direction, bearingChangeDeg }, index) => ({
    index,
    pointIndex,
    direction,
    bearingChangeDeg,
    distanceM: distancesM[pointIndex],
    isTurnaround: direction === 'u_turn' && isRetraced(points, distancesM, distancesM[pointIndex]),
    pathName: null,
  }));
}
