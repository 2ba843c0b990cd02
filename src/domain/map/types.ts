import type { Units } from '@/utils/units';
import type { BookmarkType } from '../bookmarks/types';
import type { Coordinate } from '../geo/coordinate';

export interface MapSize {
  width: number;
  height: number;
}

/** The edges of the map that other content covers, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** A position and a Web Mercator zoom: 12 shows a city, 15 a park, 17 a junction. */
export interface MapLocation extends Coordinate {
  zoom: number;
}

/** The location at the center of the view, and the bearing that points up. */
export interface MapCamera extends MapLocation {
  headingDeg: number;
}

/** `route` is the accent line, `trace` is grey, `straight` is dashed, and `guide` leads back to the route. */
export type MapLineKind = 'route' | 'trace' | 'straight' | 'guide';

export interface MapLine {
  id: string;
  kind: MapLineKind;
  /** Geometry is cached by the identity of this array and of its points, so neither may be mutated. */
  points: readonly Coordinate[];
}

export interface ProgressLine extends MapLine {
  /** The line is drawn as a `trace` up to this distance from its start. */
  progressM?: number;
}

export interface MapPosition extends Coordinate {
  /** Null draws a dot instead of an arrow. */
  headingDeg: number | null;
}

export interface MapBookmark extends Coordinate {
  id: string;
  type: BookmarkType;
}

export type MapMarker = Coordinate & { id: string } & (
    | { kind: 'start' | 'finish' | 'cursor' }
    | { kind: 'waypoint'; number: number; isHighlighted: boolean }
    | { kind: 'bookmark'; type: BookmarkType }
    | { kind: 'distance'; value: number; units: Units }
    | { kind: 'position'; headingDeg: number | null }
  );

/** What the camera shows until the runner moves it, and again after Recentre. */
export type MapFocus =
  | { mode: 'fit'; points: readonly Coordinate[] }
  /** Follows the position. Without one, it fits the lines. */
  | { mode: 'follow'; isHeadingUp: boolean }
  /** Has no Recentre button. */
  | { mode: 'free'; location: MapLocation };
