import type { Bookmark } from '../bookmarks/types';
import type { Coordinate } from '../geo/coordinate';
import type { Turn } from '../routes/types';

/** The straight line from the runner to the point of the route to head for. */
export interface RoutePointer {
  target: Coordinate;
  distanceM: number;
  /** Clockwise from north. */
  bearingDeg: number;
  /** From the direction of travel, positive to the right; null while the runner stands. */
  relativeBearingDeg: number | null;
}

export interface TurnAhead {
  /** The finish is a turn with direction `arrive`. */
  turn: Turn;
  distanceM: number;
  /** The turn after `turn`, when it is close enough to be announced with it. */
  chainedTurn: Turn | null;
}

/** What the runner must do now. */
export type Guidance =
  | { type: 'free_run' }
  /** No usable fix has arrived yet. */
  | { type: 'locating' }
  /** The runner has not reached the route yet. */
  | { type: 'approach'; pointer: RoutePointer }
  /** On the line, until the direction of travel selects a leg. */
  | { type: 'joining' }
  | ({ type: 'turn' } & TurnAhead)
  | { type: 'off_route'; pointer: RoutePointer }
  /** On another section of the route. `pointer` leads to where the runner left the expected one. */
  | { type: 'wrong_turn'; pointer: RoutePointer }
  | { type: 'wrong_way' }
  | { type: 'arrived' };

export interface BookmarkAhead {
  bookmark: Bookmark;
  distanceM: number;
}

/** During a climb, `distanceM` is 0 and the other values are what remains of it. */
export interface ClimbAhead {
  distanceM: number;
  lengthM: number;
  gainM: number;
}

export interface RouteProgress {
  progressM: number;
  remainingM: number;
  /** Null for a route without elevation data. */
  remainingClimbM: number | null;
  nextClimb: ClimbAhead | null;
  nextBookmark: BookmarkAhead | null;
}

export type NavigationEvent =
  | ({ type: 'turn' } & TurnAhead)
  | ({ type: 'bookmark' } & BookmarkAhead)
  | { type: 'finish_ahead'; distanceM: number }
  | { type: 'approach' | 'off_route' | 'off_route_reminder' | 'wrong_turn'; pointer: RoutePointer }
  /** `jumpM` is negative for an earlier section. */
  | { type: 'section_change'; jumpM: number }
  | { type: 'joined' | 'on_route' | 'wrong_way' | 'arrive' };
