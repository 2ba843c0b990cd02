import FlatQueue from 'flatqueue';
import type { Coordinate } from '../geo/coordinate';
import { E7_PER_DEGREE } from '../ways/types';
import { findConnectedPositions, getArcPoints, type EdgePosition } from './edgePositions';
import { joinLines } from './joinLines';
import { getOppositeArc, NO_ARC, type PathGraph } from './pathGraph';

/** Above the cost of any path: 12,000 km. */
const UNREACHED_COST = 2 ** 30 - 1;

/** The part of an edge between a position on it and one of its two nodes. */
interface EdgePart {
  node: number;
  cost: number;
  /** From the position to the node. */
  points: Coordinate[];
}

interface SearchTree {
  /** For each node, the lowest known cost from the start. */
  costs: Int32Array;
  /** For each node, the arc on which that cost arrives. */
  incomingArcs: Int32Array;
}

function splitEdge({ arcEndNodes, arcCosts }: PathGraph, position: EdgePosition): EdgePart[] {
  const { forwardArc, edgePoints, pointIndex, coordinate, cost } = position;
  const pointsBefore = edgePoints.slice(0, pointIndex + 1).reverse();
  const pointsAfter = edgePoints.slice(pointIndex + 1);
  return [
    { node: arcEndNodes[getOppositeArc(forwardArc)], cost, points: [coordinate, ...pointsBefore] },
    {
      node: arcEndNodes[forwardArc],
      cost: arcCosts[forwardArc] - cost,
      points: [coordinate, ...pointsAfter],
    },
  ];
}

/** A* from both `startParts`. It ends when no open node can lead to `goal` at a lower cost. */
function searchGraph(
  graph: PathGraph,
  startParts: EdgePart[],
  goalParts: EdgePart[],
  goal: Coordinate,
): SearchTree {
  const { latitudesE7, longitudesE7, lonScale, firstArcs, nextArcs, arcEndNodes, arcCosts } = graph;
  const costs = new Int32Array(firstArcs.length).fill(UNREACHED_COST);
  const incomingArcs = new Int32Array(firstArcs.length);
  const closedFlags = new Uint8Array(firstArcs.length);
  const openNodes = new FlatQueue<number>();
  const goalLatE7 = Math.round(goal.lat * E7_PER_DEGREE);
  const goalLonE7 = Math.round(goal.lon * E7_PER_DEGREE);
  const [{ node: firstGoalNode }, { node: secondGoalNode }] = goalParts;
  let goalCost = UNREACHED_COST;

  function openNode(node: number, cost: number, arc: number): void {
    costs[node] = cost;
    incomingArcs[node] = arc;
    if (node === firstGoalNode || node === secondGoalNode) {
      goalCost = Math.min(...goalParts.map((part) => costs[part.node] + part.cost));
    }
    const isDeadEnd = arc !== NO_ARC && nextArcs[firstArcs[node]] === NO_ARC;
    if (isDeadEnd) return;
    const deltaX = (longitudesE7[node] - goalLonE7) * lonScale;
    const deltaY = latitudesE7[node] - goalLatE7;
    openNodes.push(node, cost + Math.floor(Math.sqrt(deltaX * deltaX + deltaY * deltaY)));
  }

  for (const { node, cost } of startParts) if (cost < costs[node]) openNode(node, cost, NO_ARC);
  while ((openNodes.peekValue() ?? UNREACHED_COST) < goalCost) {
    const node = openNodes.pop() as number;
    if (closedFlags[node] === 1) continue;
    closedFlags[node] = 1;
    const nodeCost = costs[node];
    for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
      const endNode = arcEndNodes[arc];
      if (closedFlags[endNode] === 1) continue;
      const cost = nodeCost + arcCosts[arc];
      if (cost < costs[endNode]) openNode(endNode, cost, arc);
    }
  }
  return { costs, incomingArcs };
}

/** Follows the search tree back from `lastNode`, and returns the line from the start position to it. */
function traceLine(
  graph: PathGraph,
  tree: SearchTree,
  startParts: EdgePart[],
  lastNode: number,
): Coordinate[][] {
  const lines: Coordinate[][] = [];
  let node = lastNode;
  for (let arc = tree.incomingArcs[node]; arc !== NO_ARC; arc = tree.incomingArcs[node]) {
    lines.push(getArcPoints(graph, arc));
    node = graph.arcEndNodes[getOppositeArc(arc)];
  }
  const [startPart] = startParts.filter((part) => part.node === node && part.cost === tree.costs[node]);
  return [startPart.points, ...lines.reverse()];
}

function getLineWithinEdge(start: EdgePosition, goal: EdgePosition): Coordinate[] {
  if (start.pointIndex > goal.pointIndex) return getLineWithinEdge(goal, start).reverse();
  const innerPoints = start.edgePoints.slice(start.pointIndex + 1, goal.pointIndex + 1);
  return [start.coordinate, ...innerPoints, goal.coordinate];
}

/**
 * Returns the cheapest line along the graph, between its nearest points to `from` and `to`. Returns null when
 * either has no path nearby, when their paths are not connected, or when both snap to one point.
 */
export function findPath(graph: PathGraph, from: Coordinate, to: Coordinate): Coordinate[] | null {
  const positions = findConnectedPositions(graph, from, to);
  if (!positions) return null;
  const [start, goal] = positions;
  const startParts = splitEdge(graph, start);
  const goalParts = splitEdge(graph, goal);
  const tree = searchGraph(graph, startParts, goalParts, goal.coordinate);

  const getTotalCost = (part: EdgePart): number => tree.costs[part.node] + part.cost;
  const [goalPart] = goalParts.sort((first, second) => getTotalCost(first) - getTotalCost(second));
  const staysWithinEdge =
    start.forwardArc === goal.forwardArc && Math.abs(goal.cost - start.cost) <= getTotalCost(goalPart);
  const path = joinLines(
    staysWithinEdge
      ? [getLineWithinEdge(start, goal)]
      : [...traceLine(graph, tree, startParts, goalPart.node), goalPart.points.reverse()],
  );
  return path.length > 1 ? path : null;
}
