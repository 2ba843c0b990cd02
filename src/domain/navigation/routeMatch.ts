import { getDistanceM } from '../geo/coordinate';
import type { Projection, RouteLine } from './routeLine';

/** A change of progress up to this size is a cut corner, not another section. */
export const MAX_SILENT_JUMP_M = 100;
/** The route between two positions can be this many times as long as the runner's way. */
export const MAX_WINDING_FACTOR = 1.5;
/** For this far after a change of section, the previous section is still a likely one. */
const SECTION_MEMORY_M = 500;
/** A route is a loop when its finish is this close to its start. */
const MAX_LOOP_GAP_M = 100;
const MAX_END_ZONE_M = 300;
const END_ZONE_FRACTION = 0.2;

interface Progress {
  progressM: number;
  /**
   * Where else the runner may well be, until `progressM` passes `untilM`: on the section that they have
   * just left, perhaps by mistake, or where their pace has taken them while the signal was lost.
   */
  alternative: { progressM: number; untilM: number } | null;
}

/** The runner moves along the expected section. */
export interface FollowingMatch extends Progress {
  status: 'following';
  furthestM: number;
  offsetM: number;
}

/** The section that the runner is on during a search. */
export interface Candidate {
  progressM: number;
  /** 1 with the route, -1 against it, 0 while standing. */
  direction: number;
  /** The distance covered along the section in `direction`. */
  evidenceM: number;
  /** The runner's distance from the section where the evidence began. */
  initialOffsetM: number;
}

/** The runner is not on the expected section. `progressM` stays where they left it. */
export interface SearchingMatch extends Progress {
  status: 'searching';
  /** `fork` means that the runner left the expected section but not the line. */
  cause: 'start' | 'off_line' | 'backtrack' | 'fork';
  traveledM: number;
  hasStartedAtFinish: boolean;
  candidate: Candidate | null;
  alert: 'wrong_way' | 'wrong_turn' | null;
}

export type RouteMatch = FollowingMatch | SearchingMatch;

export function startSearching(
  { progressM, alternative }: Progress,
  cause: SearchingMatch['cause'],
): SearchingMatch {
  return {
    status: 'searching',
    progressM,
    alternative,
    cause,
    traveledM: 0,
    hasStartedAtFinish: false,
    candidate: null,
    alert: null,
  };
}

/** The match before the runner has joined the route. It prefers a section near `progressM`. */
export function createInitialMatch(progressM = 0): SearchingMatch {
  return startSearching({ progressM, alternative: null }, 'start');
}

/** Whether the distance traveled during the search explains a change to `progressM`. */
export function isReachable(match: SearchingMatch, progressM: number): boolean {
  return Math.abs(progressM - match.progressM) <= MAX_SILENT_JUMP_M + MAX_WINDING_FACTOR * match.traveledM;
}

export function isSectionChange(match: SearchingMatch, progressM: number): boolean {
  if (match.cause === 'start') return false;
  // The way along a wrong turn explains no progress along the expected section.
  return !isReachable(match.alert === 'wrong_turn' ? { ...match, traveledM: 0 } : match, progressM);
}

export function startFollowing(match: SearchingMatch, { progressM, offsetM }: Projection): FollowingMatch {
  const alternative = isSectionChange(match, progressM)
    ? { progressM: match.progressM, untilM: progressM + SECTION_MEMORY_M }
    : match.alternative;
  return { status: 'following', progressM, alternative, furthestM: progressM, offsetM };
}

export function isLoop({ points }: RouteLine): boolean {
  return getDistanceM(points[0], points[points.length - 1]) <= MAX_LOOP_GAP_M;
}

function isNearStart(line: RouteLine, progressM: number): boolean {
  return progressM < Math.min(MAX_END_ZONE_M, END_ZONE_FRACTION * line.lengthM);
}

export function isNearFinish(line: RouteLine, progressM: number): boolean {
  return isNearStart(line, line.lengthM - progressM);
}

/** A runner who has hardly started cannot be finishing a loop, or a route that they began at its finish. */
export function isPrematureFinish(line: RouteLine, match: RouteMatch, progressM: number): boolean {
  if (!isNearStart(line, match.progressM) || !isNearFinish(line, progressM)) return false;
  return isLoop(line) || (match.status === 'searching' && match.hasStartedAtFinish);
}
