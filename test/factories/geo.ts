import { offsetCoordinate, type Coordinate } from '@/domain/geo/coordinate';
import type { RoutePoint } from '@/domain/routes/types';

export const TEST_ORIGIN: Coordinate = { lat: 57.68, lon: 11.94 };

/** Meters east and north of an origin. */
export type Offset = readonly [eastM: number, northM: number];

export function createPoints(offsets: readonly Offset[], origin = TEST_ORIGIN): RoutePoint[] {
  return offsets.map(([eastM, northM]) => ({ ...offsetCoordinate(origin, eastM, northM), ele: null }));
}
