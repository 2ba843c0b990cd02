import type { Bounds } from '../geo/bounds';
import {
  getDistanceM,
  getMetersPerDegreeLon,
  interpolateCoordinate,
  type Coordinate,
} from '../geo/coordinate';
import { E7_PER_DEGREE, WAY_CLASS, type WayClass } from '../ways/types';
import { METERS_PER_LAT_E7, type WaySet } from './pathGraph';

/** Tracks have no shared nodes, so points this close to each other are linked. */
const LINK_DISTANCE_M = 20;

/** A track costs a little more than a mapped street, whose geometry is more accurate. */
const TRACK_CLASS = WAY_CLASS.service;
/** A link costs the most, so that a path does not zigzag between parallel tracks. */
const LINK_CLASS = WAY_CLASS.steps;
/** Points of a track that are fewer steps apart are already connected along it. */
const MIN_SELF_LINK_STEP_COUNT = 10;

const GRID_ROW_COUNT = 2 ** 14;
const NEIGHBOR_KEY_OFFSETS = [-1, 0, 1].flatMap((column) =>
  [-1, 0, 1].map((row) => column * GRID_ROW_COUNT + row),
);

interface TrackPoint {
  latE7: number;
  lonE7: number;
  /** Position in the sequence of all track points; -Infinity for a point of a mapped way. */
  step: number;
}

interface TrackWay {
  wayClass: WayClass;
  points: TrackPoint[];
}

/** Keeps the first point that is added in each square of `LINK_DISTANCE_M`. */
class LinkGrid {
  private readonly points = new Map<number, TrackPoint>();
  private readonly metersPerLonE7: number;
  private readonly southE7: number;
  private readonly westE7: number;

  constructor({ south, west }: Bounds) {
    this.metersPerLonE7 = getMetersPerDegreeLon(south) / E7_PER_DEGREE;
    this.southE7 = Math.round(south * E7_PER_DEGREE);
    this.westE7 = Math.round(west * E7_PER_DEGREE);
  }

  addPoint(point: TrackPoint): void {
    const key = this.getKey(point);
    if (!this.points.has(key)) this.points.set(key, point);
  }

  /** Returns the nearest point that `point` can be linked to. */
  findLinkTarget(point: TrackPoint): TrackPoint | null {
    const key = this.getKey(point);
    let target: TrackPoint | null = null;
    let minSquaredDistance = LINK_DISTANCE_M ** 2;
    for (let index = 0; index < NEIGHBOR_KEY_OFFSETS.length; index++) {
      const candidate = this.points.get(key + NEIGHBOR_KEY_OFFSETS[index]);
      if (!candidate || point.step - candidate.step < MIN_SELF_LINK_STEP_COUNT) continue;
      const eastM = (candidate.lonE7 - point.lonE7) * this.metersPerLonE7;
      const northM = (candidate.latE7 - point.latE7) * METERS_PER_LAT_E7;
      const squaredDistance = eastM * eastM + northM * northM;
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        target = candidate;
      }
    }
    return target;
  }

  private getKey({ latE7, lonE7 }: TrackPoint): number {
    const column = Math.floor(((lonE7 - this.westE7) * this.metersPerLonE7) / LINK_DISTANCE_M);
    const row = Math.floor(((latE7 - this.southE7) * METERS_PER_LAT_E7) / LINK_DISTANCE_M);
    return column * GRID_ROW_COUNT + row;
  }
}

/** Inserts points so that two lines that cross have points within linking distance. */
function densifyLine(line: readonly Coordinate[]): Coordinate[] {
  const points = [line[0]];
  for (let index = 1; index < line.length; index++) {
    const partCount = Math.ceil(getDistanceM(line[index - 1], line[index]) / LINK_DISTANCE_M);
    for (let part = 1; part <= partCount; part++) {
      points.push(interpolateCoordinate(line[index - 1], line[index], part / partCount));
    }
  }
  return points;
}

/** Returns the densified parts of `lines` that lie inside `bounds`. */
function clipLines(lines: readonly Coordinate[][], { south, west, north, east }: Bounds): TrackPoint[][] {
  const parts: TrackPoint[][] = [];
  let step = 0;
  for (const line of lines) {
    let wasInside = false;
    for (const { lat, lon } of densifyLine(line)) {
      const isInside = lat >= south && lat <= north && lon >= west && lon <= east;
      if (isInside && !wasInside) parts.push([]);
      if (isInside) {
        step += wasInside ? 1 : MIN_SELF_LINK_STEP_COUNT;
        const point = {
          latE7: Math.round(lat * E7_PER_DEGREE),
          lonE7: Math.round(lon * E7_PER_DEGREE),
          step,
        };
        parts[parts.length - 1].push(point);
      }
      wasInside = isInside;
    }
  }
  return parts;
}

function packWays(ways: readonly TrackWay[]): WaySet {
  const points = ways.flatMap((way) => way.points);
  const wayStarts = new Uint32Array(ways.length + 1);
  ways.forEach((way, index) => (wayStarts[index + 1] = wayStarts[index] + way.points.length));
  return {
    wayStarts,
    wayClasses: new Uint8Array(ways.map((way) => way.wayClass)),
    latitudesE7: new Int32Array(points.map((point) => point.latE7)),
    longitudesE7: new Int32Array(points.map((point) => point.lonE7)),
  };
}

/** Returns the parts of `lines` in `bounds` as ways, with links to each other and to `mappedWays`. */
export function createTrackWays(
  lines: readonly Coordinate[][],
  mappedWays: readonly WaySet[],
  bounds: Bounds,
): WaySet {
  const grid = new LinkGrid(bounds);
  for (const { latitudesE7, longitudesE7 } of mappedWays) {
    latitudesE7.forEach((latE7, index) =>
      grid.addPoint({ latE7, lonE7: longitudesE7[index], step: -Infinity }),
    );
  }

  const ways: TrackWay[] = [];
  for (const points of clipLines(lines, bounds)) {
    ways.push({ wayClass: TRACK_CLASS, points });
    for (const point of points) {
      const target = grid.findLinkTarget(point);
      if (target) ways.push({ wayClass: LINK_CLASS, points: [point, target] });
      grid.addPoint(point);
    }
  }
  return packWays(ways);
}
