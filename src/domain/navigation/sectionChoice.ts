import { findMinimum } from '@/utils/array';
import { getDistanceM, wrapDegrees } from '../geo/coordinate';
import { getMismatchM, JOIN_DISTANCE_M, type Motion } from './motion';
import { getLinePoint, type Projection, type RouteLine } from './routeLine';
import { isReachable, type SearchingMatch } from './routeMatch';

/** Wider than the line, so that the right lap is seen when a neighboring one is reached first. */
export const SEARCH_RADIUS_M = 60;
/** Sections whose mismatch differs by less than the GPS error fit equally well. */
const MISMATCH_TOLERANCE_M = 15;
/** Two passes of the line that are this close use the same path. */
const SAME_PATH_TOLERANCE_M = 10;
/** Opposite passes that are closer in progress are the two legs of a hairpin. */
const MIN_RETURN_GAP_M = 300;
const MIN_OPPOSITE_ANGLE_DEG = 135;
/** A runner rejoins ahead more often than behind, so a meter behind counts as this many ahead. */
const BACKWARD_JUMP_WEIGHT = 3;

function weighJumpM(fromM: number, toM: number): number {
  return Math.max(toM - fromM, BACKWARD_JUMP_WEIGHT * (fromM - toM));
}

/** Selects the pass of the line that is nearest in progress, then its projection of lowest cost. */
function selectProjection(
  match: SearchingMatch,
  projections: Projection[],
  getCostM: (projection: Projection) => number,
): Projection {
  const { alternative, candidate, cause } = match;
  // A runner who has turned back stays on their lap, however far they go.
  const currentM = cause === 'backtrack' && candidate ? candidate.progressM : match.progressM;
  const alternativeM = alternative && currentM <= alternative.untilM ? alternative.progressM : currentM;
  const { progressM: passM } = findMinimum(projections, ({ progressM }) =>
    Math.min(weighJumpM(currentM, progressM), weighJumpM(alternativeM, progressM)),
  );
  const pass = projections.filter(({ progressM }) => Math.abs(progressM - passM) <= SEARCH_RADIUS_M);
  return findMinimum(pass, getCostM);
}

/** Ignores the direction of travel: on the way back to the line, it says nothing about the leg. */
export function findExpectedSection(match: SearchingMatch, projections: Projection[]): Projection | null {
  if (projections.length === 0) return null;
  const projection = selectProjection(match, projections, ({ offsetM }) => offsetM);
  return isReachable(match, projection.progressM) ? projection : null;
}

/** True when the route also takes the path of `section` in the other direction, as on a lollipop's stem. */
function hasReturnPass(line: RouteLine, section: Projection, projections: Projection[]): boolean {
  const point = getLinePoint(line, section.progressM);
  return projections.some(
    ({ progressM, bearingDeg }) =>
      Math.abs(progressM - section.progressM) > MIN_RETURN_GAP_M &&
      Math.abs(wrapDegrees(bearingDeg - section.bearingDeg)) >= MIN_OPPOSITE_ANGLE_DEG &&
      getDistanceM(point, getLinePoint(line, progressM)) <= SAME_PATH_TOLERANCE_M,
  );
}

/**
 * Follows a runner backwards along the line. A free search would not: at each sharp bend, the neighboring
 * leg fits their direction. Returns null where they are not, or may no longer be, going the wrong way.
 */
export function findWrongWaySection(
  line: RouteLine,
  { alert, candidate, hasStartedAtFinish }: SearchingMatch,
  projections: Projection[],
  motion: Motion,
): Projection | null {
  if (alert !== 'wrong_way' && !hasStartedAtFinish) return null;
  const previousM = candidate?.progressM ?? line.lengthM;
  const nextProjections = projections.filter(
    ({ progressM, offsetM }) =>
      offsetM <= JOIN_DISTANCE_M && Math.abs(progressM - previousM) <= SEARCH_RADIUS_M,
  );
  if (nextProjections.length === 0) return null;
  const section = findMinimum(nextProjections, (projection) =>
    getMismatchM(motion, { ...projection, bearingDeg: projection.bearingDeg + 180 }),
  );
  return hasReturnPass(line, section, projections) ? null : section;
}

/** Returns the section that the runner is on, by position, then direction, then progress. */
export function findCurrentSection(
  match: SearchingMatch,
  projections: Projection[],
  motion: Motion,
): Projection | null {
  const nearProjections = projections.filter(({ offsetM }) => offsetM <= JOIN_DISTANCE_M);
  if (nearProjections.length === 0) return null;
  const getCostM = (projection: Projection): number => getMismatchM(motion, projection);
  const maxCostM = getCostM(findMinimum(nearProjections, getCostM)) + MISMATCH_TOLERANCE_M;
  const fittingProjections = nearProjections.filter((projection) => getCostM(projection) <= maxCostM);
  return selectProjection(match, fittingProjections, getCostM);
}
