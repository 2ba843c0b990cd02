import type { Bookmark } from '../bookmarks/types';
import { getCumulativeDistances } from '../geo/line';
import { createElevationProfile, type ElevationSample } from '../routes/elevation';
import type { Route, Turn } from '../routes/types';
import { findBookmarkPasses } from './bookmarkPasses';
import { convertToLineDistance } from './cleanLine';
import { findClimbs, type Climb } from './climbs';
import { findIndexAhead } from './findIndexAhead';
import { createRouteLine, type RouteLine } from './routeLine';
import type { BookmarkAhead, TurnAhead } from './types';

/** A turn up to this far after the previous one is announced with it. */
const MAX_CHAIN_GAP_M = 40;

/** A route with everything precomputed that navigation looks up. It does not change during a run. */
export interface Course {
  line: RouteLine;
  routeLengthM: number;
  /** Their distances are measured along `line`. The last one is the finish. */
  turns: Turn[];
  bookmarkPasses: BookmarkAhead[];
  profile: ElevationSample[];
  climbs: Climb[];
}

export function createCourse(
  { points, turns }: Pick<Route, 'points' | 'turns'>,
  bookmarks: readonly Bookmark[] = [],
): Course {
  const distancesM = getCumulativeDistances(points);
  const line = createRouteLine(points, distancesM);
  const profile = createElevationProfile(points, distancesM);
  return {
    line,
    routeLengthM: distancesM[points.length - 1],
    turns: turns.map((turn) => ({ ...turn, distanceM: convertToLineDistance(line, turn.distanceM) })),
    bookmarkPasses: findBookmarkPasses(line, bookmarks),
    profile,
    climbs: findClimbs(profile),
  };
}

export function findTurnAhead({ turns }: Course, progressM: number): TurnAhead {
  const index = Math.min(findIndexAhead(turns, progressM), turns.length - 1);
  const turn = turns[index];
  const nextTurn = turns.at(index + 1);
  const isChained =
    nextTurn !== undefined && Math.round(nextTurn.distanceM - turn.distanceM) <= MAX_CHAIN_GAP_M;
  return {
    turn,
    distanceM: Math.max(0, turn.distanceM - progressM),
    chainedTurn: isChained ? nextTurn : null,
  };
}

export function findBookmarkAhead({ bookmarkPasses }: Course, progressM: number): BookmarkAhead | null {
  const pass = bookmarkPasses.at(findIndexAhead(bookmarkPasses, progressM));
  return pass ? { bookmark: pass.bookmark, distanceM: pass.distanceM - progressM } : null;
}
