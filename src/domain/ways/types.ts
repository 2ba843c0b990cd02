import type { Coordinate } from '../geo/coordinate';

/** OpenStreetMap stores coordinates as whole multiples of 1e-7 degrees. */
export const E7_PER_DEGREE = 1e7;

export const WAY_CLASS = {
  /** Footways, trails, tracks, bridleways, cycleways and pedestrian streets. */
  path: 0,
  steps: 1,
  /** Driveways, alleys and car park aisles. */
  service: 2,
  /** Residential and unclassified streets. */
  minorRoad: 3,
  /** Tertiary roads up to trunk roads. */
  majorRoad: 4,
} as const;

export type WayClass = (typeof WAY_CLASS)[keyof typeof WAY_CLASS];

/**
 * The walkable ways of one map cell. A way that leaves the cell ends with its first point outside, where
 * its continuation starts. Ways are connected wherever they have a point with equal coordinates.
 */
export interface WayCell {
  /** One `WayClass` per way. */
  wayClasses: Uint8Array;
  /** Way `i` has the points from `wayStarts[i]` up to, but excluding, `wayStarts[i + 1]`. */
  wayStarts: Uint32Array;
  latitudesE7: Int32Array;
  longitudesE7: Int32Array;
  wayNames: (string | null)[];
}

/** A named path or street, located at one of its points. */
export interface NamedPath extends Coordinate {
  name: string;
  wayClass: WayClass;
  /** Name of the offline map that has it. */
  mapName: string;
}

export interface WayAttributes {
  wayClass: WayClass;
  name: string | null;
}

export interface WayPoints {
  latitudesE7: number[];
  longitudesE7: number[];
}

export interface OfflineMap {
  id: string;
  name: string;
  /** A closed ring around the map's ways. */
  outline: Coordinate[];
  wayCount: number;
  /** Size of the stored cells. */
  sizeBytes: number;
  createdAt: number;
}
