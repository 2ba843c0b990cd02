import type { Coordinate } from '../geo/coordinate';
import type { RoutePoint } from '../routes/types';
import type { SessionType, Workout } from '../workout/types';

/** One GPS measurement. */
export interface Fix extends RoutePoint {
  /** Time of the measurement, in epoch milliseconds. */
  timestamp: number;
  accuracyM: number;
}

export interface TracePoint extends RoutePoint {
  /** Epoch milliseconds. */
  t: number;
  hr: number | null;
}

/** The recorded segments of a run. A pause or a restart starts a new segment. */
export type Trace = TracePoint[][];

export type RunStatus = 'active' | 'paused' | 'ended' | 'saved' | 'discarded';

/** A run without its trace. Timestamps are epoch milliseconds. */
export interface Run {
  id: string;
  routeId: string | null;
  /** The route's name at the start of the run. It outlives the route. */
  routeName: string | null;
  isReversed: boolean;
  /** True when the runner covered the route from its start to its end. */
  isRouteCompleted: boolean;
  state: RunStatus;
  startedAt: number;
  endedAt: number | null;
  distanceM: number;
  movingTimeS: number;
  elevationGainM: number | null;
  avgHr: number | null;
  offRouteCount: number;
  stepCount: number | null;
  /** The coach's workout that the run was started with. */
  workout: Workout | null;
  /** Set when the run is saved. */
  sessionType: SessionType | null;
  previewLine: Coordinate[];
}
