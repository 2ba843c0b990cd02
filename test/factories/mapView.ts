import { createFrame } from '@/domain/map/frame';
import type { MapCamera, MapPadding, MapSize } from '@/domain/map/types';
import { TEST_ORIGIN } from './geo';

export const TEST_MAP_SIZE: MapSize = { width: 400, height: 300 };
export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** By default, a pixel is 1.28 m. */
export function createCamera(overrides: Partial<MapCamera> = {}): MapCamera {
  return { ...TEST_ORIGIN, zoom: 16, headingDeg: 0, ...overrides };
}

/** By default, it reaches 460 m east and west and 396 m north and south of `TEST_ORIGIN`. */
export function createTestFrame(overrides: Partial<MapCamera> = {}) {
  return createFrame(createCamera(overrides), TEST_MAP_SIZE);
}
