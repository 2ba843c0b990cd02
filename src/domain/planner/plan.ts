import type { Coordinate } from '../geo/coordinate';

/** `pending` waits for the snapper. It is drawn and saved as a straight line until then. */
type SegmentStatus = 'pending' | 'straight' | 'snapped';

export interface PlanSegment {
  from: Coordinate;
  to: Coordinate;
  status: SegmentStatus;
  /** A snapped line ends on the paths nearest to `from` and `to`, not exactly at them. */
  points: readonly Coordinate[];
}

/**
 * A route being planned. Waypoints are compared by identity: a loop or an out-and-back lists the same object
 * twice, so moving that waypoint moves both visits.
 */
export interface Plan {
  waypoints: readonly Coordinate[];
  /** Segment `i` joins waypoints `i` and `i + 1`. */
  segments: readonly PlanSegment[];
}

export const EMPTY_PLAN: Plan = { waypoints: [], segments: [] };

export function createPendingSegment(from: Coordinate, to: Coordinate): PlanSegment {
  return { from, to, status: 'pending', points: [from, to] };
}

function reuseOrCreateSegment(
  segments: readonly PlanSegment[],
  from: Coordinate,
  to: Coordinate,
): PlanSegment {
  const forwardSegment = segments.find((segment) => segment.from === from && segment.to === to);
  if (forwardSegment) return forwardSegment;
  const backwardSegment = segments.find((segment) => segment.from === to && segment.to === from);
  return backwardSegment ? reverseSegment(backwardSegment) : createPendingSegment(from, to);
}

export function reverseSegment({ from, to, status, points }: PlanSegment): PlanSegment {
  return { from: to, to: from, status, points: [...points].reverse() };
}

/** Joins `waypoints` with `knownSegments` where possible, so that only the changed segments become pending. */
export function connectWaypoints(
  waypoints: readonly Coordinate[],
  knownSegments: readonly PlanSegment[],
): Plan {
  const visits = waypoints.filter((waypoint, index) => waypoint !== waypoints[index - 1]);
  return {
    waypoints: visits,
    segments: visits.slice(1).map((to, index) => reuseOrCreateSegment(knownSegments, visits[index], to)),
  };
}

/** Lists each waypoint once, in the order of its first visit. */
export function listDistinctWaypoints({ waypoints }: Plan): Coordinate[] {
  return [...new Set(waypoints)];
}

export function endsAtStart({ waypoints }: Plan): boolean {
  return waypoints.length > 1 && waypoints[0] === waypoints[waypoints.length - 1];
}

/** Returns where the route passes `waypoint`: on the path, when a segment beside it is snapped. */
export function getWaypointPosition({ segments }: Plan, waypoint: Coordinate): Coordinate {
  const segment = segments.find(
    ({ from, to, status }) => status === 'snapped' && (from === waypoint || to === waypoint),
  );
  if (!segment) return waypoint;
  return segment.points[segment.from === waypoint ? 0 : segment.points.length - 1];
}

/** Returns the line of each segment. A straight one meets the ends of its snapped neighbors. */
export function listSegmentLines(plan: Plan): (readonly Coordinate[])[] {
  return plan.segments.map(({ from, to, status, points }) =>
    status === 'snapped' ? points : [getWaypointPosition(plan, from), getWaypointPosition(plan, to)],
  );
}
