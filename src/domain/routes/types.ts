import type { Coordinate } from '../geo/coordinate';

export interface RoutePoint extends Coordinate {
  ele: number | null;
}

export type RouteSource = 'planned' | 'gpx';

/** A route without its points, as lists load it. Timestamps are epoch milliseconds. */
export interface RouteSummary {
  id: string;
  name: string;
  source: RouteSource;
  distanceM: number;
  /** Null when no point has an elevation. */
  elevationGainM: number | null;
  previewLine: Coordinate[];
  createdAt: number;
  updatedAt: number;
}

export interface Route extends RouteSummary {
  points: RoutePoint[];
  turns: Turn[];
  /** For a planned route, the indexes in `points` of the waypoints that the runner set. */
  waypointIndexes: number[] | null;
}

export type TurnDirection =
  'left' | 'slight_left' | 'right' | 'slight_right' | 'straight' | 'u_turn' | 'arrive';

export interface Turn {
  index: number;
  pointIndex: number;
  direction: TurnDirection;
  /** Positive to the right, negative to the left. */
  bearingChangeDeg: number;
  /** Distance from the start of the route. */
  distanceM: number;
  /** True for a `u_turn` after which the line retraces itself; false for a hairpin. */
  isTurnaround: boolean;
  /** Name of the path after the turn, where an offline map has it. */
  pathName: string | null;
}
