import type { Coordinate } from '../geo/coordinate';
import { E7_PER_DEGREE } from '../ways/types';
import { getWayCoordinate } from '../ways/wayPoints';
import { findNearestPoint, type NearestPoint } from './nearestPoint';
import { COST_FACTORS, findComponent, METERS_PER_LAT_E7, type PathGraph, type ValueRange } from './pathGraph';

/** A waypoint further than this from every path is not snapped. */
export const MAX_SNAP_OFFSET_M = 150;

/** A position on an edge. `pointIndex` counts from the start of the edge. */
export interface EdgePosition extends NearestPoint {
  forwardArc: number;
  edgePoints: Coordinate[];
  /** Cost from the start of the edge. */
  cost: number;
  /** `offsetM` times the squared cost factor, so that a tap between a road and a footpath picks the footpath. */
  weightedOffset: number;
}

/** Returns the points of `arc` in its direction, with both ends. */
export function getArcPoints(graph: PathGraph, arc: number): Coordinate[] {
  const forwardArc = arc - (arc % 2);
  const points: Coordinate[] = [];
  for (let point = graph.arcEndPoints[forwardArc + 1]; point <= graph.arcEndPoints[forwardArc]; point++) {
    points.push(getWayCoordinate(graph, point));
  }
  return arc === forwardArc ? points : points.reverse();
}

function projectOntoEdge(graph: PathGraph, forwardArc: number, target: Coordinate): EdgePosition {
  const edgePoints = getArcPoints(graph, forwardArc);
  const nearest = findNearestPoint(edgePoints, target);
  const costs = graph.pointCosts.subarray(graph.arcEndPoints[forwardArc + 1]);
  const segmentCost = costs[nearest.pointIndex + 1] - costs[nearest.pointIndex];
  const cost = costs[nearest.pointIndex] - costs[0] + Math.round(segmentCost * nearest.fraction);
  const weightedOffset = nearest.offsetM * COST_FACTORS[graph.edgeClasses[forwardArc / 2]] ** 2;
  return { ...nearest, forwardArc, edgePoints, cost, weightedOffset };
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
    if (position.offsetM > MAX_SNAP_OFFSET_M) continue;
    const component = findComponent(graph, graph.arcEndNodes[arc]);
    if (position.weightedOffset < (positions.get(component)?.weightedOffset ?? Infinity)) {
      positions.set(component, position);
    }
  }
  return positions;
}

export function hasEdgeNearby(graph: PathGraph, target: Coordinate): boolean {
  return findPositionsByComponent(graph, target).size > 0;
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
  let minOffsetSum = Infinity;
  for (const [component, start] of findPositionsByComponent(graph, from)) {
    const goal = goals.get(component);
    if (goal && start.weightedOffset + goal.weightedOffset < minOffsetSum) {
      minOffsetSum = start.weightedOffset + goal.weightedOffset;
      nearestPair = [start, goal];
    }
  }
  return nearestPair;
}
