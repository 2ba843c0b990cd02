/** Camera arithmetic in world units. The worklets run on the UI thread during gestures. */
import { RADIANS_PER_DEGREE } from '../geo/coordinate';
import {
  getWorldSizePx,
  projectCoordinate,
  unprojectPoint,
  wrapWorldDelta,
  type Point,
} from '../geo/projection';
import type { MapCamera } from './types';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;

export interface WorldCamera extends Point {
  zoom: number;
  headingDeg: number;
}

export function convertToWorldCamera(camera: MapCamera): WorldCamera {
  return { ...projectCoordinate(camera), zoom: camera.zoom, headingDeg: camera.headingDeg };
}

export function convertToMapCamera(camera: WorldCamera): MapCamera {
  return { ...unprojectPoint(camera), zoom: camera.zoom, headingDeg: camera.headingDeg };
}

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

function rotateClockwise({ x, y }: Point, angleDeg: number): Point {
  'worklet';
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns where `point` is on screen, in pixels from the center of the view. */
export function getScreenOffset(camera: WorldCamera, point: Point): Point {
  'worklet';
  const worldSizePx = getWorldSizePx(camera.zoom);
  const offset = {
    x: wrapWorldDelta(point.x - camera.x) * worldSizePx,
    y: (point.y - camera.y) * worldSizePx,
  };
  return rotateClockwise(offset, -camera.headingDeg);
}

/** Returns the camera centered on what is now `screenOffset` pixels from the center of the view. */
export function moveCamera(camera: WorldCamera, screenOffset: Point): WorldCamera {
  'worklet';
  const worldSizePx = getWorldSizePx(camera.zoom);
  const offset = rotateClockwise(screenOffset, camera.headingDeg);
  return {
    ...camera,
    x: camera.x + offset.x / worldSizePx,
    y: Math.min(1, Math.max(0, camera.y + offset.y / worldSizePx)),
  };
}

/** Zooms so that the point at `focalOffset` stays where it is on screen. */
export function zoomCamera(camera: WorldCamera, zoomDelta: number, focalOffset: Point): WorldCamera {
  'worklet';
  const focalCamera = { ...moveCamera(camera, focalOffset), zoom: clampZoom(camera.zoom + zoomDelta) };
  return moveCamera(focalCamera, { x: -focalOffset.x, y: -focalOffset.y });
}
