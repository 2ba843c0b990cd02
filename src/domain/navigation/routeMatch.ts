import { getDistanceM } from '../geo/coordinate';
import type { Projection, RouteLine } from './routeLine';

/** A change of progress up to this size is a cut corner, not another section. */
export const MAX_SILENT_JUMP_M = 100;
/** The route between two positions can be this many times as long as the runner's way. */
export const MAX_WINDING_FACTOR = 1.5;
/** A route is a loop when its finish is this close to its start. */
const MAX_LOOP_GAP_M = 100;
const MAX_END_ZONE_M = 300;
const END_ZONE_FRACTION = 0.2;

/** The runner moves along the expected section. */
export interface FollowingMatch {
  status: 'following';
  progressM: number;
  furthestM: number;
  offsetM: number;
}

/** A section that the runner is on, with the range of progress seen on it. */
export interface Candidate {
  progressM: number;
  lowestM: number;
  highestM: number;
}

/** The runner is not on the expected section. `progressM` stays where they left it. */
export interface SearchingMatch {
  status: 'searching';
  progressM: number;
  /** `fork` means that the runner left the expected section but not the line. */
  cause: 'start' | 'off_line' | 'backtrack' | 'fork';
  traveledM: number;
  candidate: Candidate | null;
  alert: 'wrong_way' | 'wrong_turn' | null;
}

export type RouteMatch = FollowingMatch | SearchingMatch;

export function startSearching(progressM: number, cause: SearchingMatch['cause']): SearchingMatch {
  return { status: 'searching', progressM, cause, traveledM: 0, candidate: null, alert: null };
}

export function startFollowing({ progressM, offsetM }: Projection): FollowingMatch {
  return { status: 'following', progressM, furthestM: progressM, offsetM };
}

export function createCandidate(progressM: number): Candidate {
  return { progressM, lowestM: progressM, highestM: progressM };
}

/** Whether the distance traveled during the search explains a change to `progressM`. */
export function isReachable(match: SearchingMatch, progressM: number): boolean {
  return Math.abs(progressM - match.progressM) <= MAX_SILENT_JUMP_M + MAX_WINDING_FACTOR * match.traveledM;
}

export function isLoop({ points }: RouteLine): boolean {
  return getDistanceM(points[0], points[points.length - 1]) <= MAX_LOOP_GAP_M;
}

export function isNearStart(line: RouteLine, progressM: number): boolean {
  return progressM < Math.min(MAX_END_ZONE_M, END_ZONE_FRACTION * line.lengthM);
}

export function isNearFinish(line: RouteLine, progressM: number): boolean {
  return isNearStart(line, line.lengthM - progressM);
}

/** On a loop, a runner who has hardly started and is on its last meters is on the way to its start. */
export function isPrematureFinish(line: RouteLine, match: RouteMatch, progressM: number): boolean {
  return isNearStart(line, match.progressM) && isNearFinish(line, progressM) && isLoop(line);
}
