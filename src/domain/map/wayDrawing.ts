import type { Bounds } from '../geo/bounds';
import { RADIANS_PER_DEGREE, wrapDegrees, type Coordinate } from '../geo/coordinate';
import { getWorldSizePx, projectLatitude } from '../geo/projection';
import { E7_PER_DEGREE, WAY_CLASS, type WayCell } from '../ways/types';
import { getWayCoordinate } from '../ways/wayPoints';

/** Path data holds whole numbers, which are fast to print, in quarter pixels. */
const SUBPIXEL_ZOOM = 2;
/** A point closer than this to the last one drawn is skipped. */
const MIN_STEP_PX = 2.5;

/** In drawing order. */
export const WAY_LAYERS = ['path', 'service', 'minorRoad', 'majorRoad'] as const;
export type WayLayer = (typeof WAY_LAYERS)[number];

const LAYER_BY_CLASS: Record<number, WayLayer> = {
  [WAY_CLASS.path]: 'path',
  [WAY_CLASS.steps]: 'path',
  [WAY_CLASS.service]: 'service',
  [WAY_CLASS.minorRoad]: 'minorRoad',
  [WAY_CLASS.majorRoad]: 'majorRoad',
};

/** SVG path data per layer, in pixels at `zoom`, measured from `origin`. */
export interface CellDrawing {
  /** Unique to this drawing, so that the view of an unchanged cell is kept. */
  id: number;
  origin: Coordinate;
  zoom: number;
  paths: Record<WayLayer, string>;
}

export interface DrawingOptions {
  zoom: number;
  layers: readonly WayLayer[];
  /** Leaves out the ways without a point inside. Null draws the whole cell. */
  bounds: Bounds | null;
}

let drawingCount = 0;

function hasPointInside(cell: WayCell, start: number, end: number, bounds: Bounds): boolean {
  const centerLon = (bounds.west + bounds.east) / 2;
  for (let index = start; index < end; index++) {
    const lat = cell.latitudesE7[index] / E7_PER_DEGREE;
    if (lat < bounds.south || lat > bounds.north) continue;
    const lonOffset = wrapDegrees(cell.longitudesE7[index] / E7_PER_DEGREE - centerLon);
    if (Math.abs(lonOffset) <= bounds.east - centerLon) return true;
  }
  return false;
}

/** Returns a function that gives the path data of the points from `start` up to `end`. */
function createWayPrinter(cell: WayCell, zoom: number): (start: number, end: number) => string {
  const { latitudesE7, longitudesE7 } = cell;
  const origin = getWayCoordinate(cell, 0);
  const originY = projectLatitude(origin.lat);
  const worldSize = getWorldSizePx(zoom + SUBPIXEL_ZOOM);
  const minLonStep = (MIN_STEP_PX / getWorldSizePx(zoom)) * 360 * E7_PER_DEGREE;
  const minLatStep = minLonStep * Math.cos(origin.lat * RADIANS_PER_DEGREE);

  return (start, end) => {
    let path = '';
    for (let index = start, drawnIndex = start; index < end; index++) {
      const latStep = latitudesE7[index] - latitudesE7[drawnIndex];
      const lonStep = longitudesE7[index] - longitudesE7[drawnIndex];
      const isNear =
        latStep < minLatStep && latStep > -minLatStep && lonStep < minLonStep && lonStep > -minLonStep;
      if (isNear && index > start && index < end - 1) continue;
      const x = (wrapDegrees(longitudesE7[index] / E7_PER_DEGREE - origin.lon) / 360) * worldSize;
      const y = (projectLatitude(latitudesE7[index] / E7_PER_DEGREE) - originY) * worldSize;
      path += `${index === start ? 'M' : 'L'}${Math.round(x)} ${Math.round(y)}`;
      drawnIndex = index;
    }
    return path;
  };
}

export function drawCell(cell: WayCell, { zoom, layers, bounds }: DrawingOptions): CellDrawing {
  const printWay = createWayPrinter(cell, zoom);
  const paths = { path: '', service: '', minorRoad: '', majorRoad: '' };
  cell.wayClasses.forEach((wayClass, wayIndex) => {
    const layer = LAYER_BY_CLASS[wayClass];
    const start = cell.wayStarts[wayIndex];
    const end = cell.wayStarts[wayIndex + 1];
    if (layers.includes(layer) && (!bounds || hasPointInside(cell, start, end, bounds))) {
      paths[layer] += printWay(start, end);
    }
  });
  return { id: ++drawingCount, origin: getWayCoordinate(cell, 0), zoom: zoom + SUBPIXEL_ZOOM, paths };
}
