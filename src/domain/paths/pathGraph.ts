import { calculateSum } from '@/utils/math';
import { METERS_PER_DEGREE } from '../geo/coordinate';
import { E7_PER_DEGREE, WAY_CLASS, type WayCell } from '../ways/types';

/** The graph's unit of length, about 1 cm. Whole numbers keep an interpreter's arithmetic fast. */
export const METERS_PER_LAT_E7 = METERS_PER_DEGREE / E7_PER_DEGREE;
export const NO_ARC = -1;

/** Cost per unit of length. None is below 1, so that a straight distance never overestimates a cost. */
export const COST_FACTORS: Record<number, number> = {
  [WAY_CLASS.path]: 1,
  [WAY_CLASS.minorRoad]: 1.3,
  [WAY_CLASS.service]: 1.4,
  [WAY_CLASS.majorRoad]: 1.8,
  [WAY_CLASS.steps]: 2,
};

export type WaySet = Omit<WayCell, 'wayNames'>;
export type PointArrays = Pick<WayCell, 'latitudesE7' | 'longitudesE7'>;

export interface ValueRange {
  min: number;
  max: number;
}

/** The arcs and the extent of one `WaySet`. Together, the sections are the graph's spatial index. */
interface GraphSection {
  startArc: number;
  endArc: number;
  latRangeE7: ValueRange;
  lonRangeE7: ValueRange;
}

/**
 * A node is a junction or the end of a way, identified by the index of the first point at its position. An
 * edge is the part of a way between two nodes. Edge `e` has the arcs `2e` (forwards) and `2e + 1` (backwards).
 */
export interface PathGraph extends PointArrays {
  /** Length of a degree of longitude relative to one of latitude. */
  lonScale: number;
  /** For each point, the cost from the start of its way. */
  pointCosts: Int32Array;
  /** For each node, the head of the linked list of arcs that leave it. */
  firstArcs: Int32Array;
  /** For each node, its parent in the union-find forest of connected components. */
  componentParents: Int32Array;
  sections: GraphSection[];
  edgeClasses: Uint8Array;
  arcCount: number;
  nextArcs: Int32Array;
  arcEndNodes: Int32Array;
  arcEndPoints: Int32Array;
  arcCosts: Int32Array;
}

export function getOppositeArc(arc: number): number {
  return arc ^ 1;
}

export function countPoints(waySets: readonly WaySet[]): number {
  return calculateSum(waySets.map((ways) => ways.latitudesE7.length));
}

/** Returns the same node for all nodes that are connected. */
export function findComponent({ componentParents }: PathGraph, node: number): number {
  let child = node;
  let parent = componentParents[child];
  while (parent !== child) {
    const grandparent = componentParents[parent];
    componentParents[child] = grandparent;
    child = parent;
    parent = grandparent;
  }
  return parent;
}
