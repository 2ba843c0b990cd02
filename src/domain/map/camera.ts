import { clamp } from '@/utils/math';
import type { Bounds } from '../geo/bounds';
import { getWorldSizePx, projectCoordinate, unprojectPoint, type Point } from '../geo/projection';
import type { MapCamera, MapPadding, MapSize } from './types';
import { convertToMapCamera, convertToWorldCamera, MIN_ZOOM, moveCamera } from './worldCamera';

/** Keeps some surroundings in view around a very short line. */
const MAX_FIT_ZOOM = 17;
/** The least room that fitting assumes, when the padding covers almost the whole view. */
const MIN_FIT_SIZE_PX = 40;

export function panCamera(camera: MapCamera, screenOffset: Point): MapCamera {
  return convertToMapCamera(moveCamera(convertToWorldCamera(camera), screenOffset));
}

/** Returns what `camera` shows at the center of the area inside `padding`. */
export function getCameraTarget(camera: MapCamera, { top, right, bottom, left }: MapPadding): MapCamera {
  return panCamera(camera, { x: (left - right) / 2, y: (top - bottom) / 2 });
}

/** The inverse of `getCameraTarget`. */
export function aimCamera(target: MapCamera, { top, right, bottom, left }: MapPadding): MapCamera {
  return panCamera(target, { x: (right - left) / 2, y: (bottom - top) / 2 });
}

/** Returns the north-up camera that shows `bounds` inside `padding`. */
export function fitCamera(bounds: Bounds, size: MapSize, padding: MapPadding): MapCamera {
  const northWest = projectCoordinate({ lat: bounds.north, lon: bounds.west });
  const southEast = projectCoordinate({ lat: bounds.south, lon: bounds.east });
  const widthPx = Math.max(MIN_FIT_SIZE_PX, size.width - padding.left - padding.right);
  const heightPx = Math.max(MIN_FIT_SIZE_PX, size.height - padding.top - padding.bottom);
  const worldSizePx = Math.min(widthPx / (southEast.x - northWest.x), heightPx / (southEast.y - northWest.y));
  const zoom = clamp(Math.log2(worldSizePx / getWorldSizePx(0)), MIN_ZOOM, MAX_FIT_ZOOM);
  const center = unprojectPoint({ x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 });
  return aimCamera({ ...center, zoom, headingDeg: 0 }, padding);
}
