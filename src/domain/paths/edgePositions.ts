import type { Coordinate } from '../geo/coordinate';
import { E7_PER_DEGREE } from '../ways/types';
import { findNearestPoint, type NearestPoint } from './nearestPoint';
import {
  findComponent,
  getPointCoordinate,
  METERS_PER_LAT_E7,
  type PathGraph,
  type ValueRange,
} from './pathGraph';

/** A waypoint further than this from every path is not snapped. */
const MAX_SNAP_OFFSET_M = 150;

/** A position on an edge. `pointIndex` counts from the start of the edge. */
export interface EdgePosition extends NearestPoint {
  forwardArc: number;
  edgePoints: Coordinate[];
  /** Cost from the start of the edge. */
  cost: number;
}

/** Returns the points of `arc` in its direction, with both ends. */
export function getArcPoints(graph: PathGraph, arc: number): Coordinate[] {
  const forwardArc = arc - (arc % 2);
  const points: Coordinate[] = [];
  for (let point = graph.arcEndPoints[forwardArc + 1]; point <= graph.arcEndPoints[forwardArc]; point++) {
    points.push(getPointCoordinate(graph, point));
  }
  return arc === forwardArc ? points : points.reverse();
}

function projectOntoEdge(graph: PathGraph, forwardArc: number, target: Coordinate): EdgePosition {
  const edgePoints = getArcPoints(graph, forwardArc);
  const nearest = findNearestPoint(edgePoints, target);
  const costs = graph.pointCosts.subarray(graph.arcEndPoints[forwardArc + 1]);
  const segmentCost = costs[nearest.pointIndex + 1] - costs[nearest.pointIndex];
  const cost = costs[nearest.pointIndex] - costs[0] + Math.round(segmentCost * nearest.fraction);
  return { ...nearest, forwardArc, edgePoints, cost };
}

function getDistanceToRange(value: number, { min, max }: ValueRange): number {
  return Math.max(0, min - value, value - max);
}

/** Returns the forward arc of every edge that could be within snapping distance of `target`. */
function listNearbyArcs(graph: PathGraph, target: Coordinate): number[] {
  const { latitudesE7, longitudesE7, lonScale, arcEndNodes, arcCosts } = graph;
  const latE7 = Math.round(target.lat * E7_PER_DEGREE);
  const lonE7 = Math.round(target.lon * E7_PER_DEGREE);
  const maxOffset = Math.ceil(MAX_SNAP_OFFSET_M / METERS_PER_LAT_E7);
  const arcs: number[] = [];

  for (const { startArc, endArc, latRangeE7, lonRangeE7 } of graph.sections) {
    if (getDistanceToRange(latE7, latRangeE7) > maxOffset) continue;
    if (getDistanceToRange(lonE7, lonRangeE7) * lonScale > maxOffset) continue;
    for (let arc = startArc; arc < endArc; arc += 2) {
      // No point of an edge is further from its end than its cost.
      const reach = arcCosts[arc] + maxOffset;
      const node = arcEndNodes[arc];
      if (Math.abs(latitudesE7[node] - latE7) > reach) continue;
      if (Math.abs(longitudesE7[node] - lonE7) * lonScale <= reach) arcs.push(arc);
    }
  }
  return arcs;
}

/** Returns the position nearest to `target` in each connected component within snapping distance. */
function findPositionsByComponent(graph: PathGraph, target: Coordinate): Map<number, EdgePosition> {
  const positions = new Map<number, EdgePosition>();
  for (const arc of listNearbyArcs(graph, target)) {
    const position = projectOntoEdge(graph, arc, target);
    const component = findComponent(graph, graph.arcEndNodes[arc]);
    if (position.offsetM < (positions.get(component)?.offsetM ?? MAX_SNAP_OFFSET_M)) {
      positions.set(component, position);
    }
  }
  return positions;
}

/**
 * Returns the nearest positions to `from` and `to` that are connected with each other. The nearest way alone
 * can be an isolated one, such as a station platform.
 */
export function findConnectedPositions(
  graph: PathGraph,
  from: Coordinate,
  to: Coordinate,
): [start: EdgePosition, goal: EdgePosition] | null {
  const goals = findPositionsByComponent(graph, to);
  let nearestPair: [EdgePosition, EdgePosition] | null = null;
  let minOffsetSumM = Infinity;
  for (const [component, start] of findPositionsByComponent(graph, from)) {
    const goal = goals.get(component);
    if (goal && start.offsetM + goal.offsetM < minOffsetSumM) {
      minOffsetSumM = start.offsetM + goal.offsetM;
      nearestPair = [start, goal];
    }
  }
  return nearestPair;
}
