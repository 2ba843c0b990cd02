import { findMinimum } from './findMinimum';
import { getMismatchM, JOIN_DISTANCE_M, type Motion } from './motion';
import type { Projection } from './routeLine';
import { isReachable, type SearchingMatch } from './routeMatch';

/** Wider than the line, so that the right lap is seen when a neighboring one is reached first. */
export const SEARCH_RADIUS_M = 60;
/** Sections whose mismatch differs by less than the GPS error fit equally well. */
const MISMATCH_TOLERANCE_M = 15;
const SAME_PATH_TOLERANCE_M = 6;
/** A runner rejoins ahead more often than behind, so a meter behind counts as this many ahead. */
const BACKWARD_JUMP_WEIGHT = 3;

function weighJumpM(fromM: number, toM: number): number {
  return Math.max(toM - fromM, BACKWARD_JUMP_WEIGHT * (fromM - toM));
}

/** Selects the pass of the line that is nearest in progress, then its projection of lowest cost. */
function selectProjection(
  { progressM: currentM, alternative }: SearchingMatch,
  projections: Projection[],
  getCostM: (projection: Projection) => number,
): Projection {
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

/** Against the route, the neighboring leg of each sharp bend fits the direction, so position must decide. */
function getMaxSectionOffsetM(match: SearchingMatch, projections: Projection[]): number {
  if (match.alert !== 'wrong_way' && !match.hasStartedAtFinish) return JOIN_DISTANCE_M;
  return projections.reduce(
    (maxM, { offsetM }) => Math.min(maxM, offsetM + SAME_PATH_TOLERANCE_M),
    JOIN_DISTANCE_M,
  );
}

/** Returns the section that the runner is on, by position, then direction, then progress. */
export function findCurrentSection(
  match: SearchingMatch,
  projections: Projection[],
  motion: Motion,
): Projection | null {
  const maxOffsetM = getMaxSectionOffsetM(match, projections);
  const nearProjections = projections.filter(({ offsetM }) => offsetM <= maxOffsetM);
  if (nearProjections.length === 0) return null;
  const getCostM = (projection: Projection): number => getMismatchM(motion, projection);
  const maxCostM = getCostM(findMinimum(nearProjections, getCostM)) + MISMATCH_TOLERANCE_M;
  const fittingProjections = nearProjections.filter((projection) => getCostM(projection) <= maxCostM);
  return selectProjection(match, fittingProjections, getCostM);
}
