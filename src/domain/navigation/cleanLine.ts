import { findMinimum } from '@/utils/array';
import { getDistanceM, type Coordinate } from '../geo/coordinate';
import { findSegmentIndex } from '../geo/line';

/** Denser points add only jitter, and would make the cost of a fix depend on the recording interval. */
const MIN_SEGMENT_LENGTH_M = 5;
/** Where a route's author stood still, the line stays within this radius but keeps getting longer. */
const STANDSTILL_RADIUS_M = 20;
const MIN_STANDSTILL_EXCESS_M = 15;

export interface CleanLine {
  points: Coordinate[];
  /** The distances that a runner covers: those of the route, less the jitter of its standstills. */
  distancesM: number[];
  /** The distances of the same points along the original route. */
  routeDistancesM: number[];
}

interface Vertex extends Coordinate {
  routeM: number;
}

function thinPoints(points: readonly Coordinate[], distancesM: Float64Array): Vertex[] {
  const vertices: Vertex[] = [];
  let nextM = 0;
  points.forEach(({ lat, lon }, index) => {
    if (distancesM[index] < nextM && index < points.length - 1) return;
    vertices.push({ lat, lon, routeM: distancesM[index] });
    nextM = distancesM[index] + MIN_SEGMENT_LENGTH_M;
  });
  return vertices;
}

/** Finds a standstill that starts at `startIndex`. `apex` keeps a corner or turnaround at that spot. */
function findStandstill(vertices: Vertex[], startIndex: number): { apex: Vertex; endIndex: number } | null {
  const start = vertices[startIndex];
  // The length of the line bounds the straight distance, and is much cheaper.
  const isWithinRadius = (vertex: Vertex): boolean =>
    vertex.routeM - start.routeM <= STANDSTILL_RADIUS_M || getDistanceM(start, vertex) <= STANDSTILL_RADIUS_M;
  let endIndex = startIndex;
  while (endIndex + 1 < vertices.length && isWithinRadius(vertices[endIndex + 1])) endIndex++;
  const end = vertices[endIndex];
  const maxDirectLengthM = end.routeM - start.routeM - MIN_STANDSTILL_EXCESS_M;
  if (endIndex - startIndex < 2 || getDistanceM(start, end) > maxDirectLengthM) return null;

  const getLengthViaM = (vertex: Vertex): number => getDistanceM(start, vertex) + getDistanceM(vertex, end);
  const apex = findMinimum(vertices.slice(startIndex + 1, endIndex), (vertex) => -getLengthViaM(vertex));
  return getLengthViaM(apex) <= maxDirectLengthM ? { apex, endIndex } : null;
}

/** Thins a route's line and replaces each standstill in it with two straight segments. */
export function cleanLine(routePoints: readonly Coordinate[], routeDistancesM: Float64Array): CleanLine {
  const vertices = thinPoints(routePoints, routeDistancesM);
  const points = [vertices[0]];
  const distancesM = [0];

  function addVertex(vertex: Vertex, segmentLengthM: number): void {
    points.push(vertex);
    distancesM.push(distancesM[distancesM.length - 1] + segmentLengthM);
  }

  let index = 0;
  while (index < vertices.length - 1) {
    const start = vertices[index];
    const standstill = findStandstill(vertices, index);
    index = standstill?.endIndex ?? index + 1;
    const end = vertices[index];
    if (standstill) {
      addVertex(standstill.apex, getDistanceM(start, standstill.apex));
      addVertex(end, getDistanceM(standstill.apex, end));
    } else {
      addVertex(end, end.routeM - start.routeM);
    }
  }
  return { points, distancesM, routeDistancesM: points.map(({ routeM }) => routeM) };
}

function convertDistance(sourcesM: number[], targetsM: number[], distanceM: number): number {
  const index = findSegmentIndex(sourcesM, distanceM);
  const lengthM = sourcesM[index + 1] - sourcesM[index];
  const fraction = lengthM > 0 ? (distanceM - sourcesM[index]) / lengthM : 1;
  return targetsM[index] + fraction * (targetsM[index + 1] - targetsM[index]);
}

export function convertToRouteDistance(line: CleanLine, progressM: number): number {
  return convertDistance(line.distancesM, line.routeDistancesM, progressM);
}

export function convertToLineDistance(line: CleanLine, routeDistanceM: number): number {
  return convertDistance(line.routeDistancesM, line.distancesM, routeDistanceM);
}
