import {
  getMetersPerDegreeLon,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Coordinate,
} from '../geo/coordinate';

/** The bearing change at a point is measured between the positions this far before and after it. */
export const TURN_WINDOW_M = 20;
export const MIN_TURN_DEG = 30;
/** Where the line folds back, a window can end beside its own point, and the bearing to it is noise. */
const MIN_CHORD_M = 5;
/** A line that covers more than `STOP_LENGTH_M` inside this radius is the jitter of a standing recorder. */
const STOP_RADIUS_M = 10;
const STOP_LENGTH_M = 40;

/** Meters east and north of the start of the line. */
interface Position {
  x: number;
  y: number;
}

interface Vertex extends Position {
  pointIndex: number;
}

/** A point where the bearing changes by at least 30°. */
export interface TurnPoint {
  pointIndex: number;
  /** Distance along the line without its stops. */
  offsetM: number;
  bearingChangeDeg: number;
  /** The shorter of the straight distances to the two ends of the window. */
  chordM: number;
}

function getSeparationM(from: Position, to: Position): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Projects segment by segment, which keeps angles true at any latitude and across the antimeridian. */
function projectLine(points: readonly Coordinate[]): Vertex[] {
  let x = 0;
  let previousLon = points[0].lon;
  return points.map(({ lat, lon }, pointIndex) => {
    const middleLat = (lat + points[Math.max(0, pointIndex - 1)].lat) / 2;
    x += wrapDegrees(lon - previousLon) * getMetersPerDegreeLon(middleLat);
    previousLon = lon;
    return { x, y: (lat - points[0].lat) * METERS_PER_DEGREE, pointIndex };
  });
}

/** Splits the line into clusters of 10 m radius, and reduces each stop to its first vertex. */
function removeStops(vertices: Vertex[], distancesM: ArrayLike<number>): Vertex[] {
  const clusters: Vertex[][] = [];
  for (const vertex of vertices) {
    const cluster = clusters.at(-1);
    if (cluster && getSeparationM(cluster[0], vertex) < STOP_RADIUS_M) cluster.push(vertex);
    else clusters.push([vertex]);
  }
  const isStop = clusters.map(
    (cluster) =>
      distancesM[cluster[cluster.length - 1].pointIndex] - distancesM[cluster[0].pointIndex] > STOP_LENGTH_M,
  );
  // The jitter of a stop can begin at the edge of the cluster before it.
  return clusters.flatMap((cluster, index) => (isStop[index] || isStop[index + 1] ? [cluster[0]] : cluster));
}

/** Returns a function from a non-decreasing offset to its position, clamped to the ends of the line. */
function createCursor(vertices: Vertex[], offsetsM: number[]): (offsetM: number) => Position {
  let index = 0;
  return (offsetM) => {
    while (index < vertices.length && offsetsM[index] < offsetM) index++;
    if (index === 0) return vertices[0];
    if (index === vertices.length) return vertices[index - 1];
    const from = vertices[index - 1];
    const to = vertices[index];
    const fraction = (offsetM - offsetsM[index - 1]) / (offsetsM[index] - offsetsM[index - 1]);
    return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
  };
}

/** Rounded to 0.1°, so that projection error does not move an exact 30°, 60° or 150° across its limit. */
function getBearingChangeDeg(before: Position, vertex: Position, after: Position): number {
  const incoming = Math.atan2(vertex.x - before.x, vertex.y - before.y);
  const outgoing = Math.atan2(after.x - vertex.x, after.y - vertex.y);
  return Math.round(wrapDegrees((outgoing - incoming) / RADIANS_PER_DEGREE) * 10) / 10;
}

/** Runs in time linear in the number of `points`. */
export function findTurnPoints(points: readonly Coordinate[], distancesM: ArrayLike<number>): TurnPoint[] {
  const vertices = removeStops(projectLine(points), distancesM);
  const offsetsM = [0];
  for (let index = 1; index < vertices.length; index++) {
    offsetsM.push(offsetsM[index - 1] + getSeparationM(vertices[index - 1], vertices[index]));
  }
  const getPositionBefore = createCursor(vertices, offsetsM);
  const getPositionAfter = createCursor(vertices, offsetsM);

  const turnPoints: TurnPoint[] = [];
  vertices.forEach((vertex, index) => {
    const offsetM = offsetsM[index];
    const before = getPositionBefore(offsetM - TURN_WINDOW_M);
    const after = getPositionAfter(offsetM + TURN_WINDOW_M);
    const bearingChangeDeg = getBearingChangeDeg(before, vertex, after);
    if (Math.abs(bearingChangeDeg) < MIN_TURN_DEG) return;
    const chordM = Math.min(getSeparationM(before, vertex), getSeparationM(vertex, after));
    if (chordM >= MIN_CHORD_M)
      turnPoints.push({ pointIndex: vertex.pointIndex, offsetM, bearingChangeDeg, chordM });
  });
  return turnPoints;
}
