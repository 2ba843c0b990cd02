import { clamp } from '@/utils/math';
import { getBearingDeg } from '../geo/coordinate';
import { getAlignment, JOIN_DISTANCE_M, LEAVE_DISTANCE_M, type Motion } from './motion';
import { findProjections, getLinePoint, type Projection, type RouteLine } from './routeLine';
import {
  isPrematureFinish,
  MAX_SILENT_JUMP_M,
  MAX_WINDING_FACTOR,
  startFollowing,
  type Candidate,
  type RouteMatch,
  type SearchingMatch,
} from './routeMatch';
import {
  findCurrentSection,
  findExpectedSection,
  findWrongWaySection,
  SEARCH_RADIUS_M,
} from './sectionChoice';

/** Travel along a section that establishes a direction. */
const CONFIRMATION_M = 15;
/** A runner who turns back often does so only briefly, as to find a path. */
const TURNBACK_CONFIRMATION_M = 30;
/** A runner who has come this much closer to a section is heading for it, not yet along it. */
const MIN_APPROACH_M = 5;
/** For this far, a runner may keep beside the expected section without being matched to an opposite one. */
const MAX_PARALLEL_M = 200;
/** Up to this size, a skipped part is not worth turning back for. */
const MAX_SHORTCUT_M = 300;
/** A runner who continues this far after "Wrong turn" has chosen the other section. */
const WRONG_TURN_ACCEPTANCE_M = 100;
/** Within 45°. */
const MIN_RETURN_ALIGNMENT = Math.SQRT1_2;

/** True on the far side of a wide street, where the other leg of an out-and-back can be nearer. */
function isRunningParallel(match: SearchingMatch, section: Projection, motion: Motion): boolean {
  const hasJustLeft = match.cause !== 'start' && match.alert === null && match.traveledM <= MAX_PARALLEL_M;
  return hasJustLeft && section.progressM > match.progressM && getAlignment(motion, section.bearingDeg) > 0;
}

function moveCandidate(
  { candidate: previous, cause }: SearchingMatch,
  { progressM, offsetM, bearingDeg }: Projection,
  motion: Motion,
): Candidate {
  const { stepM } = motion;
  const direction = Math.sign(getAlignment(motion, bearingDeg));
  const newCandidate = { progressM, direction, evidenceM: 0, initialOffsetM: offsetM };
  if (previous?.direction !== direction) return newCandidate;
  const changeM = direction * (progressM - previous.progressM);
  const isSameSection = Math.abs(changeM) <= JOIN_DISTANCE_M + MAX_WINDING_FACTOR * stepM;
  const isApproaching = cause !== 'backtrack' && previous.initialOffsetM - offsetM >= MIN_APPROACH_M;
  if (!isSameSection || isApproaching) return newCandidate;
  return { ...previous, progressM, evidenceM: previous.evidenceM + clamp(changeM, -stepM, stepM) };
}

function isReturningToFork(
  line: RouteLine,
  match: SearchingMatch,
  direction: number,
  motion: Motion,
): boolean {
  // Whoever keeps going the wrong way round a loop also heads for the fork at times.
  if (match.alert === null || (match.alert === 'wrong_way' && direction < 0)) return false;
  const alignment = getAlignment(motion, getBearingDeg(motion.position, getLinePoint(line, match.progressM)));
  // Turning back after "Wrong turn" is evidence in itself.
  return alignment > (direction < 0 ? 0 : MIN_RETURN_ALIGNMENT);
}

/** Decides from the runner's travel along `section` whether to follow it or to raise an alert. */
function evaluateSection(
  line: RouteLine,
  match: SearchingMatch,
  section: Projection,
  motion: Motion,
): RouteMatch {
  const candidate = moveCandidate(match, section, motion);
  const { direction, evidenceM } = candidate;
  const isTurnback = match.cause === 'backtrack' && match.alert === null;
  if (evidenceM < (isTurnback ? TURNBACK_CONFIRMATION_M : CONFIRMATION_M)) return { ...match, candidate };

  const forkJumpM = match.cause === 'fork' ? Math.abs(section.progressM - match.progressM) : 0;
  if (forkJumpM > MAX_SILENT_JUMP_M && isReturningToFork(line, match, direction, motion)) {
    return { ...match, candidate: { ...candidate, evidenceM: 0 }, alert: 'wrong_turn' };
  }
  if (direction < 0) return { ...match, candidate, alert: 'wrong_way' };
  if (forkJumpM > MAX_SHORTCUT_M && evidenceM < WRONG_TURN_ACCEPTANCE_M) {
    return { ...match, candidate, alert: 'wrong_turn' };
  }
  return startFollowing(match, section);
}

/** Adds what one fix shows about the runner's way to `match`. */
function extendSearch(
  line: RouteLine,
  match: SearchingMatch,
  projections: Projection[],
  motion: Motion,
): SearchingMatch {
  const onLineProjections = projections.filter(({ offsetM }) => offsetM <= LEAVE_DISTANCE_M);
  const isOnLine = onLineProjections.length > 0;
  const alert = isOnLine ? match.alert : null;
  if (match.cause === 'start') {
    // The way to the route is no evidence of progress along it, so `traveledM` stays 0.
    const isAtFinish = onLineProjections.some(({ progressM }) => line.lengthM - progressM <= CONFIRMATION_M);
    return { ...match, alert, hasStartedAtFinish: match.hasStartedAtFinish || isAtFinish };
  }
  return {
    ...match,
    alert,
    cause: isOnLine ? match.cause : 'off_line',
    traveledM: match.traveledM + motion.stepM,
  };
}

export function searchRoute(line: RouteLine, previousMatch: SearchingMatch, motion: Motion): RouteMatch {
  const projections = findProjections(line, motion.position, SEARCH_RADIUS_M);
  const match = extendSearch(line, previousMatch, projections, motion);

  const isJoinable = ({ progressM }: Projection): boolean => !isPrematureFinish(line, match, progressM);
  const expectedSection = findExpectedSection(match, projections.filter(isJoinable));
  const isParallel = expectedSection !== null && isRunningParallel(match, expectedSection, motion);
  const isReached = expectedSection !== null && expectedSection.offsetM <= LEAVE_DISTANCE_M;
  if (isReached && (isParallel || match.candidate === null)) return startFollowing(match, expectedSection);

  // The last meters cannot be joined yet, but running them backwards is still the wrong way.
  const isEligible = (projection: Projection): boolean =>
    isJoinable(projection) || getAlignment(motion, projection.bearingDeg) < 0;
  const section =
    findWrongWaySection(line, match, projections, motion) ??
    findCurrentSection(match, projections.filter(isEligible), motion);
  if (!section || !isEligible(section) || (isParallel && getAlignment(motion, section.bearingDeg) < 0)) {
    return { ...match, candidate: null };
  }
  return evaluateSection(line, match, section, motion);
}
