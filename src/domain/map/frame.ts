import type { Bounds } from '../geo/bounds';
import type { Coordinate } from '../geo/coordinate';
import {
  getWorldSizePx,
  projectCoordinate,
  unprojectPoint,
  wrapWorldDelta,
  type Point,
} from '../geo/projection';
import type { MapCamera, MapSize } from './types';

/** Drawn beyond each edge of the view. Android rasterizes an SVG at its full size, which limits this. */
const OVERSCAN_PX = 160;
/** Less than the overscan, so that the next frame is ready before an edge shows. */
const MAX_DRIFT_PX = 96;

/** The north-up area that is drawn at once: its center in world units, its zoom and its size in pixels. */
export interface MapFrame extends Point, MapSize {
  zoom: number;
}

export function createFrame(camera: MapCamera, size: MapSize): MapFrame {
  // A rotated view can reach as far as its corners in any direction.
  const diagonal = Math.hypot(size.width, size.height);
  const { width, height } = camera.headingDeg === 0 ? size : { width: diagonal, height: diagonal };
  return {
    ...projectCoordinate(camera),
    zoom: camera.zoom,
    width: Math.ceil(width) + 2 * OVERSCAN_PX,
    height: Math.ceil(height) + 2 * OVERSCAN_PX,
  };
}

/** Returns how far `center` is from `origin` along either axis, in pixels at the zoom of `origin`. */
export function getDriftPx(origin: Point & { zoom: number }, center: Point): number {
  'worklet';
  const drift = Math.max(Math.abs(wrapWorldDelta(center.x - origin.x)), Math.abs(center.y - origin.y));
  return drift * getWorldSizePx(origin.zoom);
}

export function canReuseFrame(frame: MapFrame, nextFrame: MapFrame): boolean {
  const isLargeEnough = frame.width >= nextFrame.width && frame.height >= nextFrame.height;
  return isLargeEnough && frame.zoom === nextFrame.zoom && getDriftPx(frame, nextFrame) <= MAX_DRIFT_PX;
}

export function getFrameBounds(frame: MapFrame): Bounds {
  const worldSizePx = getWorldSizePx(frame.zoom);
  const halfHeight = frame.height / 2 / worldSizePx;
  const halfWidthDeg = (180 * frame.width) / worldSizePx;
  const { lon } = unprojectPoint(frame);
  return {
    south: unprojectPoint({ x: frame.x, y: frame.y + halfHeight }).lat,
    west: lon - halfWidthDeg,
    north: unprojectPoint({ x: frame.x, y: frame.y - halfHeight }).lat,
    east: lon + halfWidthDeg,
  };
}

/** Returns the position of `coordinate` in pixels from the top left corner of `frame`. */
export function projectToFrame(frame: MapFrame, coordinate: Coordinate): Point {
  const worldSizePx = getWorldSizePx(frame.zoom);
  const { x, y } = projectCoordinate(coordinate);
  return {
    x: wrapWorldDelta(x - frame.x) * worldSizePx + frame.width / 2,
    y: (y - frame.y) * worldSizePx + frame.height / 2,
  };
}
