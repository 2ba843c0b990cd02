import type { Coordinate } from '../geo/coordinate';
import { getCoordinateAtDistance, getCumulativeDistances, findSegmentIndex } from '../geo/line';
import { findNearestPoint } from '../paths/nearestPoint';
import {
  connectWaypoints,
  createPendingSegment,
  listSegmentLines,
  reverseSegment,
  type Plan,
  type PlanSegment,
} from './plan';

/** A position on the line of one segment. */
interface SegmentPosition {
  segmentIndex: number;
  /** Index of the line's last point before the position. */
  pointIndex: number;
  coordinate: Coordinate;
}

export function addWaypoint(plan: Plan, waypoint: Coordinate): Plan {
  return connectWaypoints([...plan.waypoints, waypoint], plan.segments);
}

export function moveWaypoint(plan: Plan, waypoint: Coordinate, destination: Coordinate): Plan {
  const waypoints = plan.waypoints.map((candidate) => (candidate === waypoint ? destination : candidate));
  return connectWaypoints(waypoints, plan.segments);
}

export function deleteWaypoint(plan: Plan, waypoint: Coordinate): Plan {
  const waypoints = plan.waypoints.filter((candidate) => candidate !== waypoint);
  return connectWaypoints(waypoints, plan.segments);
}

/** Splits a segment without changing its line. */
export function insertWaypoint(plan: Plan, { segmentIndex, pointIndex, coordinate }: SegmentPosition): Plan {
  const segment = plan.segments[segmentIndex];
  const halves: PlanSegment[] = [
    { ...segment, to: coordinate, points: [...segment.points.slice(0, pointIndex + 1), coordinate] },
    { ...segment, from: coordinate, points: [coordinate, ...segment.points.slice(pointIndex + 1)] },
  ];
  const waypoints = [...plan.waypoints];
  waypoints.splice(segmentIndex + 1, 0, coordinate);
  return connectWaypoints(waypoints, [...plan.segments, ...halves]);
}

export function closeLoop(plan: Plan): Plan {
  return connectWaypoints([...plan.waypoints, ...plan.waypoints.slice(0, 1)], plan.segments);
}

export function reversePlan({ waypoints, segments }: Plan): Plan {
  return { waypoints: [...waypoints].reverse(), segments: segments.map(reverseSegment).reverse() };
}

/** Makes an out-and-back: returns to the start along the same line. */
export function addReturnLeg(plan: Plan): Plan {
  const returnLeg = reversePlan(plan);
  return {
    waypoints: [...plan.waypoints, ...returnLeg.waypoints.slice(1)],
    segments: [...plan.segments, ...returnLeg.segments],
  };
}

export function resnapStraightSegments(plan: Plan): Plan {
  const segments = plan.segments.map((segment) =>
    segment.status === 'straight' ? createPendingSegment(segment.from, segment.to) : segment,
  );
  return { ...plan, segments };
}

/** Returns the position on the route that is nearest to `target`, or null beyond `maxOffsetM`. */
export function findSegmentPosition(
  plan: Plan,
  target: Coordinate,
  maxOffsetM: number,
): SegmentPosition | null {
  const positions = listSegmentLines(plan)
    .map((line, segmentIndex) => ({ ...findNearestPoint(line, target), segmentIndex }))
    .filter(({ offsetM }) => offsetM <= maxOffsetM)
    .sort((first, second) => first.offsetM - second.offsetM);
  return positions.at(0) ?? null;
}

export function getSegmentMidpoint(plan: Plan, segmentIndex: number): SegmentPosition {
  const line = listSegmentLines(plan)[segmentIndex];
  const distancesM = getCumulativeDistances(line);
  const halfLengthM = distancesM[line.length - 1] / 2;
  return {
    segmentIndex,
    pointIndex: findSegmentIndex(distancesM, halfLengthM),
    coordinate: getCoordinateAtDistance(line, distancesM, halfLengthM),
  };
}
