import { getBearingDeg } from '../geo/coordinate';
import { findMinimum } from './findMinimum';
import { getAlignment, getMismatchM, JOIN_DISTANCE_M, LEAVE_DISTANCE_M, type Motion } from './motion';
import { findProjections, getLinePoint, type Projection, type RouteLine } from './routeLine';
import {
  createCandidate,
  isPrematureFinish,
  isReachable,
  MAX_SILENT_JUMP_M,
  MAX_WINDING_FACTOR,
  startFollowing,
  type Candidate,
  type RouteMatch,
  type SearchingMatch,
} from './routeMatch';

/** Wider than the line, so that the right lap is seen when a neighboring one is reached first. */
const SEARCH_RADIUS_M = 60;
/** Sections whose mismatch differs by less than the GPS error fit equally well. */
const MISMATCH_TOLERANCE_M = 15;
/** A runner rejoins ahead more often than behind, so a meter behind counts as this many ahead. */
const BACKWARD_JUMP_WEIGHT = 3;
/** Travel along a section that establishes a direction. */
const CONFIRMATION_M = 15;
/** Up to this size, a skipped part is not worth turning back for. */
const MAX_SHORTCUT_M = 300;
/** A runner who continues this far after "Wrong turn" has chosen the other section. */
const WRONG_TURN_ACCEPTANCE_M = 100;

/** Selects the pass of the line that is nearest in progress, then its projection of lowest cost. */
function selectProjection(
  match: SearchingMatch,
  projections: Projection[],
  getCostM: (projection: Projection) => number,
): Projection {
  const { progressM: passM } = findMinimum(projections, ({ progressM }) =>
    Math.max(progressM - match.progressM, BACKWARD_JUMP_WEIGHT * (match.progressM - progressM)),
  );
  const pass = projections.filter(({ progressM }) => Math.abs(progressM - passM) <= SEARCH_RADIUS_M);
  return findMinimum(pass, getCostM);
}

/** Ignores the direction of travel: on the way back to the line, it says nothing about the leg. */
function findRejoin(match: SearchingMatch, projections: Projection[]): Projection | null {
  if (projections.length === 0) return null;
  const projection = selectProjection(match, projections, ({ offsetM }) => offsetM);
  return projection.offsetM <= LEAVE_DISTANCE_M && isReachable(match, projection.progressM)
    ? projection
    : null;
}

function findCurrentSection(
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

function moveCandidate(candidate: Candidate | null, progressM: number, { stepM }: Motion): Candidate {
  const maxChangeM = JOIN_DISTANCE_M + MAX_WINDING_FACTOR * stepM;
  if (!candidate || Math.abs(progressM - candidate.progressM) > maxChangeM) return createCandidate(progressM);
  return {
    progressM,
    lowestM: Math.min(candidate.lowestM, progressM),
    highestM: Math.max(candidate.highestM, progressM),
  };
}

function isReturningToFork(line: RouteLine, match: SearchingMatch, motion: Motion): boolean {
  const fork = getLinePoint(line, match.progressM);
  return match.alert !== null && getAlignment(motion, getBearingDeg(motion.position, fork)) > 0;
}

/** Decides from the runner's travel along `section` whether to follow it or to raise an alert. */
function evaluateSection(
  line: RouteLine,
  match: SearchingMatch,
  section: Projection,
  motion: Motion,
): RouteMatch {
  const candidate = moveCandidate(match.candidate, section.progressM, motion);
  const alignment = getAlignment(motion, section.bearingDeg);
  const forwardM = alignment > 0 ? candidate.progressM - candidate.lowestM : 0;
  const backwardM = alignment < 0 ? candidate.highestM - candidate.progressM : 0;
  if (Math.max(forwardM, backwardM) < CONFIRMATION_M) return { ...match, candidate };

  const forkJumpM = match.cause === 'fork' ? Math.abs(section.progressM - match.progressM) : 0;
  const restartedMatch = { ...match, candidate: createCandidate(section.progressM) };
  if (forkJumpM > MAX_SILENT_JUMP_M && isReturningToFork(line, match, motion)) {
    return { ...restartedMatch, alert: 'wrong_turn' };
  }
  if (backwardM > 0) return { ...restartedMatch, alert: 'wrong_way' };
  if (forkJumpM > MAX_SHORTCUT_M && forwardM < WRONG_TURN_ACCEPTANCE_M) {
    return { ...match, candidate, alert: 'wrong_turn' };
  }
  return startFollowing(section);
}

export function searchRoute(line: RouteLine, previousMatch: SearchingMatch, motion: Motion): RouteMatch {
  const projections = findProjections(line, motion.position, SEARCH_RADIUS_M);
  const isOnLine = projections.some(({ offsetM }) => offsetM <= LEAVE_DISTANCE_M);
  const { cause, traveledM } = previousMatch;
  // The way to the route is no evidence of progress along it.
  const match: SearchingMatch =
    cause === 'start'
      ? previousMatch
      : { ...previousMatch, cause: isOnLine ? cause : 'off_line', traveledM: traveledM + motion.stepM };

  const isJoinable = ({ progressM }: Projection): boolean => !isPrematureFinish(line, match, progressM);
  const rejoin = match.candidate ? null : findRejoin(match, projections.filter(isJoinable));
  if (rejoin) return startFollowing(rejoin);

  // Leaving the start backwards along a loop's last meters is still the wrong way.
  const sections = projections.filter(
    (projection) => isJoinable(projection) || getAlignment(motion, projection.bearingDeg) < 0,
  );
  const section = findCurrentSection(match, sections, motion);
  if (section) return evaluateSection(line, match, section, motion);
  return { ...match, candidate: null, alert: isOnLine ? match.alert : null };
}
