import { RADIANS_PER_DEGREE } from '../geo/coordinate';
import { getWayCoordinate } from '../ways/wayPoints';
import {
  COST_FACTORS,
  countPoints,
  findComponent,
  NO_ARC,
  type PathGraph,
  type PointArrays,
  type ValueRange,
  type WaySet,
} from './pathGraph';

function getValueRange(values: Int32Array): ValueRange {
  let min = values[0];
  let max = min;
  for (let index = values.length - 1; index > 0; index--) {
    const value = values[index];
    if (value < min) min = value;
    else if (value > max) max = value;
  }
  return { min, max };
}

function concatenatePoints(waySets: readonly WaySet[]): PointArrays {
  const latitudesE7 = new Int32Array(countPoints(waySets));
  const longitudesE7 = new Int32Array(latitudesE7.length);
  let pointOffset = 0;
  for (const ways of waySets) {
    latitudesE7.set(ways.latitudesE7, pointOffset);
    longitudesE7.set(ways.longitudesE7, pointOffset);
    pointOffset += ways.latitudesE7.length;
  }
  return { latitudesE7, longitudesE7 };
}

interface Junctions {
  /** For each point, the index of the first point with the same coordinates. */
  pointNodes: Int32Array;
  /** For each point, 1 when another point has the same coordinates. */
  junctionFlags: Uint8Array;
}

/** Uses an open-addressing hash table, because a `Map` would need a string key for each point. */
function findJunctions({ latitudesE7, longitudesE7 }: PointArrays): Junctions {
  const pointCount = latitudesE7.length;
  const pointNodes = new Int32Array(pointCount);
  const junctionFlags = new Uint8Array(pointCount);
  const slotCount = 3 * pointCount + 1;
  const slots = new Int32Array(slotCount).fill(-1);

  for (let point = 0; point < pointCount; point++) {
    const lat = latitudesE7[point];
    const lon = longitudesE7[point];
    let slot = ((lat ^ (lon << 11) ^ (lon >> 3)) & 0x3fffffff) % slotCount;
    let node = slots[slot];
    while (node !== -1 && (latitudesE7[node] !== lat || longitudesE7[node] !== lon)) {
      slot = (slot + 1) % slotCount;
      node = slots[slot];
    }
    if (node === -1) {
      slots[slot] = point;
      pointNodes[point] = point;
    } else {
      pointNodes[point] = node;
      junctionFlags[node] = 1;
      junctionFlags[point] = 1;
    }
  }
  return { pointNodes, junctionFlags };
}

/** Adds the edges of `ways`, whose points start at `pointOffset` in the graph's arrays. */
function addWays(graph: PathGraph, junctions: Junctions, ways: WaySet, pointOffset: number): void {
  const { latitudesE7, longitudesE7, lonScale, pointCosts, componentParents } = graph;
  const { edgeClasses, firstArcs, nextArcs, arcEndNodes, arcEndPoints, arcCosts } = graph;
  const { pointNodes, junctionFlags } = junctions;
  const { wayStarts, wayClasses } = ways;
  let { arcCount } = graph;

  function addArc(startNode: number, endNode: number, endPoint: number, cost: number): void {
    const arc = arcCount++;
    arcEndNodes[arc] = endNode;
    arcEndPoints[arc] = endPoint;
    arcCosts[arc] = cost;
    nextArcs[arc] = firstArcs[startNode];
    firstArcs[startNode] = arc;
  }

  for (let wayIndex = 0, wayCount = wayClasses.length; wayIndex < wayCount; wayIndex++) {
    const wayClass = wayClasses[wayIndex];
    const costFactor = COST_FACTORS[wayClass];
    const lastPoint = pointOffset + wayStarts[wayIndex + 1] - 1;
    let startPoint = pointOffset + wayStarts[wayIndex];
    let startNode = pointNodes[startPoint];
    let cost = 0;
    const component = findComponent(graph, startNode);
    for (let point = startPoint + 1; point <= lastPoint; point++) {
      const deltaX = (longitudesE7[point] - longitudesE7[point - 1]) * lonScale;
      const deltaY = latitudesE7[point] - latitudesE7[point - 1];
      cost += Math.sqrt(deltaX * deltaX + deltaY * deltaY) * costFactor;
      pointCosts[point] = cost;
      if (point < lastPoint && junctionFlags[point] === 0) continue;

      const endNode = pointNodes[point];
      const edgeCost = pointCosts[point] - pointCosts[startPoint];
      edgeClasses[arcCount / 2] = wayClass;
      addArc(startNode, endNode, point, edgeCost);
      addArc(endNode, startNode, startPoint, edgeCost);
      componentParents[findComponent(graph, endNode)] = component;
      startPoint = point;
      startNode = endNode;
    }
  }
  graph.arcCount = arcCount;
}

/** Lengths are measured in one tangent plane, so `waySets` must span no more than a region. */
export function buildPathGraph(waySets: readonly WaySet[]): PathGraph {
  const points = concatenatePoints(waySets);
  const pointCount = points.latitudesE7.length;
  const junctions = findJunctions(points);
  const graph: PathGraph = {
    ...points,
    lonScale: Math.cos(getWayCoordinate(points, pointCount >> 1).lat * RADIANS_PER_DEGREE),
    pointCosts: new Int32Array(pointCount),
    firstArcs: new Int32Array(pointCount).fill(NO_ARC),
    componentParents: junctions.pointNodes.slice(),
    sections: [],
    edgeClasses: new Uint8Array(pointCount),
    arcCount: 0,
    nextArcs: new Int32Array(2 * pointCount),
    arcEndNodes: new Int32Array(2 * pointCount),
    arcEndPoints: new Int32Array(2 * pointCount),
    arcCosts: new Int32Array(2 * pointCount),
  };

  let pointOffset = 0;
  for (const ways of waySets) {
    const startArc = graph.arcCount;
    addWays(graph, junctions, ways, pointOffset);
    graph.sections.push({
      startArc,
      endArc: graph.arcCount,
      latRangeE7: getValueRange(ways.latitudesE7),
      lonRangeE7: getValueRange(ways.longitudesE7),
    });
    pointOffset += ways.latitudesE7.length;
  }
  return graph;
}
