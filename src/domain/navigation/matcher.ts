import { findMinimum } from '@/utils/array';
import { findSegmentIndex } from '../geo/line';
import { getAlignment, getMismatchM, JOIN_DISTANCE_M, LEAVE_DISTANCE_M, type Motion } from './motion';
import { projectOntoSegment, type Projection, type RouteLine } from './routeLine';
import { MAX_WINDING_FACTOR, startSearching, type FollowingMatch, type RouteMatch } from './routeMatch';
import { searchRoute } from './routeSearch';

/** After a longer step, as across a tunnel or a pause, the whole line is searched. */
const MAX_STEP_M = 150;
const WINDOW_AHEAD_M = 80;
const WINDOW_BEHIND_M = 30;
/** Each meter between a projection and the expected progress counts as this fraction of a meter of offset. */
const JUMP_COST_FACTOR = 0.25;
/** Below the cost of the opposite direction, so that the direction of travel decides at a turnaround. */
const MAX_JUMP_COST_M = 12;
const MAX_BACKTRACK_M = 20;

/** Projects the runner onto the segments that one step from `progressM` can reach. */
function projectOntoWindow(line: RouteLine, progressM: number, { position, stepM }: Motion): Projection[] {
  const endM = progressM + MAX_WINDING_FACTOR * stepM + WINDOW_AHEAD_M;
  const projections: Projection[] = [];
  const firstIndex = findSegmentIndex(line.distancesM, progressM - stepM - WINDOW_BEHIND_M);
  for (let index = firstIndex; index < line.bearingsDeg.length && line.distancesM[index] <= endM; index++) {
    projections.push(projectOntoSegment(line, index, position));
  }
  return projections;
}

function hasMissedMovement({ stepM, estimatedStepM }: Motion): boolean {
  return stepM > JOIN_DISTANCE_M && Math.max(stepM, estimatedStepM) > MAX_STEP_M;
}

function startSearchingAfterGap(match: FollowingMatch, { stepM, estimatedStepM }: Motion): RouteMatch {
  return {
    ...startSearching(match, 'off_line'),
    // The search adds the step itself.
    traveledM: Math.max(0, estimatedStepM - stepM),
    alternative: { progressM: match.progressM + estimatedStepM, untilM: match.progressM },
  };
}

function followRoute(line: RouteLine, match: FollowingMatch, motion: Motion): RouteMatch {
  if (hasMissedMovement(motion)) return startSearchingAfterGap(match, motion);
  const projections = projectOntoWindow(line, match.progressM, motion).filter(
    ({ offsetM }) => offsetM <= LEAVE_DISTANCE_M,
  );
  if (projections.length === 0) return startSearching(match, 'fork');

  const expectedM = match.progressM + motion.stepM;
  const { progressM, offsetM, bearingDeg } = findMinimum(
    projections,
    (projection) =>
      getMismatchM(motion, projection) +
      Math.min(JUMP_COST_FACTOR * Math.abs(projection.progressM - expectedM), MAX_JUMP_COST_M),
  );
  if (match.furthestM - progressM >= MAX_BACKTRACK_M && getAlignment(motion, bearingDeg) < 0) {
    return {
      ...startSearching(match, 'backtrack'),
      progressM,
      candidate: { progressM, direction: -1, evidenceM: 0, initialOffsetM: 0 },
    };
  }
  return { ...match, progressM, furthestM: Math.max(match.furthestM, progressM), offsetM };
}

/** Follows the expected section at a constant cost, and searches the whole line only away from it. */
export function advanceMatch(line: RouteLine, match: RouteMatch, motion: Motion): RouteMatch {
  const nextMatch = match.status === 'following' ? followRoute(line, match, motion) : match;
  return nextMatch.status === 'searching' ? searchRoute(line, nextMatch, motion) : nextMatch;
}
