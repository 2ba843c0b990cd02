/**
 * A line is processed in chunks that cache their results. Only the chunks in view are simplified, and a
 * growing trace or an advancing progress recomputes one chunk.
 */
import simplify from 'simplify-js';
import { getBounds, type Bounds } from '../geo/bounds';
import { wrapDegrees, type Coordinate } from '../geo/coordinate';
import { getLineLengthM } from '../geo/line';
import {
  getWorldSizePx,
  projectLatitude,
  projectLongitude,
  unprojectPoint,
  type Point,
} from '../geo/projection';
import { clipLine, type Box } from './clipLine';
import type { MapFrame } from './frame';

const SEGMENTS_PER_CHUNK = 256;
/** At the next whole zoom, so the error on screen is smaller. */
const TOLERANCE_PX = 0.8;

export interface LineChunk {
  points: readonly Coordinate[];
  box: Box;
  lengthM?: number;
  simplifiedByZoom: Map<number, Point[]>;
  partsByFrame: WeakMap<MapFrame, Coordinate[][]>;
}

const chunksByLine = new WeakMap<readonly Coordinate[], LineChunk[]>();
const chunksByFirstPoint = new WeakMap<Coordinate, LineChunk>();

function projectBounds({ south, west, north, east }: Bounds): Box {
  return {
    minX: projectLongitude(west),
    minY: projectLatitude(north),
    maxX: projectLongitude(east),
    maxY: projectLatitude(south),
  };
}

export function createChunk(points: readonly Coordinate[]): LineChunk {
  const box = projectBounds(getBounds(points));
  return { points, box, simplifiedByZoom: new Map(), partsByFrame: new WeakMap() };
}

function matchesRange(chunk: LineChunk, points: readonly Coordinate[], start: number, end: number): boolean {
  const chunkPoints = chunk.points;
  if (chunkPoints.length !== end - start) return false;
  for (let index = start; index < end; index++) {
    if (chunkPoints[index - start] !== points[index]) return false;
  }
  return true;
}

function splitLine(points: readonly Coordinate[]): LineChunk[] {
  const chunks: LineChunk[] = [];
  for (let start = 0; start < points.length - 1; start += SEGMENTS_PER_CHUNK) {
    const end = Math.min(points.length, start + SEGMENTS_PER_CHUNK + 1);
    let chunk = chunksByFirstPoint.get(points[start]);
    if (!chunk || !matchesRange(chunk, points, start, end)) {
      chunk = createChunk(points.slice(start, end));
      chunksByFirstPoint.set(points[start], chunk);
    }
    chunks.push(chunk);
  }
  return chunks;
}

export function getLineChunks(points: readonly Coordinate[]): LineChunk[] {
  const chunks = chunksByLine.get(points) ?? splitLine(points);
  chunksByLine.set(points, chunks);
  return chunks;
}

export function getChunkLengthM(chunk: LineChunk): number {
  chunk.lengthM ??= getLineLengthM(chunk.points);
  return chunk.lengthM;
}

/** Projects with a continuous x, which leaves the unit square where the line crosses the antimeridian. */
function simplifyPoints(points: readonly Coordinate[], zoom: number): Point[] {
  let lon = points[0].lon;
  const projectedPoints = points.map((point) => {
    lon += wrapDegrees(point.lon - lon);
    return { x: projectLongitude(lon), y: projectLatitude(point.lat) };
  });
  return simplify(projectedPoints, TOLERANCE_PX / getWorldSizePx(zoom));
}

function clipChunk({ points, box, simplifiedByZoom }: LineChunk, frame: MapFrame): Coordinate[][] {
  const halfWidth = frame.width / 2 / getWorldSizePx(frame.zoom);
  const halfHeight = frame.height / 2 / getWorldSizePx(frame.zoom);
  // The frame is moved to the copy of the world that the chunk is in.
  const x = frame.x + Math.round((box.minX + box.maxX) / 2 - frame.x);
  const clipBox = {
    minX: x - halfWidth,
    minY: frame.y - halfHeight,
    maxX: x + halfWidth,
    maxY: frame.y + halfHeight,
  };
  if (box.maxX < clipBox.minX || box.minX > clipBox.maxX) return [];
  if (box.maxY < clipBox.minY || box.minY > clipBox.maxY) return [];

  const zoom = Math.ceil(frame.zoom);
  const simplifiedPoints = simplifiedByZoom.get(zoom) ?? simplifyPoints(points, zoom);
  simplifiedByZoom.set(zoom, simplifiedPoints);
  return clipLine(simplifiedPoints, clipBox).map((part) => part.map(unprojectPoint));
}

/** Returns the simplified parts of `chunk` inside `frame`: the same arrays for the same frame. */
export function getVisibleParts(chunk: LineChunk, frame: MapFrame): Coordinate[][] {
  const parts = chunk.partsByFrame.get(frame) ?? clipChunk(chunk, frame);
  chunk.partsByFrame.set(frame, parts);
  return parts;
}
