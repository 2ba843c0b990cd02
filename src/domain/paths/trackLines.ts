import simplify from 'simplify-js';
import type { Bounds } from '../geo/bounds';
import { getDistanceM, getMetersPerDegreeLon, METERS_PER_DEGREE, type Coordinate } from '../geo/coordinate';
import { findNearestPoint } from './nearestPoint';

/** A longer segment is a gap in the recording or a straight line between planned points, not a path. */
const MAX_SEGMENT_LENGTH_M = 100;
/** Removes most GPS jitter. */
const SIMPLIFICATION_TOLERANCE_M = 2;

/** Loading a track costs more than routing on it, so a snap uses only the most promising ones. */
const MAX_TRACK_COUNT = 6;
const TRACK_COUNT_PER_END = 2;
/** Preview lines further than this from a waypoint rank equally: their tracks are out of snapping distance. */
const MAX_RANKED_OFFSET_M = 400;

/** What is known about a saved route or run without loading its points. */
export interface TrackOutline {
  previewLine: readonly Coordinate[];
  bounds: Bounds;
}

function simplifyLine(points: readonly Coordinate[]): Coordinate[] {
  const metersPerDegreeLon = getMetersPerDegreeLon(points[0].lat);
  const projectedPoints = points.map(({ lat, lon }) => ({
    x: lon * metersPerDegreeLon,
    y: lat * METERS_PER_DEGREE,
  }));
  return simplify(projectedPoints, SIMPLIFICATION_TOLERANCE_M).map(({ x, y }) => ({
    lat: y / METERS_PER_DEGREE,
    lon: x / metersPerDegreeLon,
  }));
}

/** Splits a recorded or imported line at its gaps, and simplifies the parts. */
export function createTrackLines(points: readonly Coordinate[]): Coordinate[][] {
  const lines: Coordinate[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index++) {
    if (index === points.length || getDistanceM(points[index - 1], points[index]) > MAX_SEGMENT_LENGTH_M) {
      if (index - startIndex > 1) lines.push(simplifyLine(points.slice(startIndex, index)));
      startIndex = index;
    }
  }
  return lines;
}

function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.south <= second.north &&
    first.north >= second.south &&
    first.west <= second.east &&
    first.east >= second.west
  );
}

/** Selects the outlines in `bounds` that pass nearest to `from`, to `to`, and to both. */
export function selectTracks<Outline extends TrackOutline>(
  outlines: readonly Outline[],
  from: Coordinate,
  to: Coordinate,
  bounds: Bounds,
): Outline[] {
  const candidates = outlines
    .filter((outline) => doBoundsIntersect(outline.bounds, bounds))
    .map((outline) => ({
      outline,
      fromOffsetM: findNearestPoint(outline.previewLine, from, MAX_RANKED_OFFSET_M).offsetM,
      toOffsetM: findNearestPoint(outline.previewLine, to, MAX_RANKED_OFFSET_M).offsetM,
    }));

  function selectNearest(
    count: number,
    getOffsetM: (candidate: (typeof candidates)[number]) => number,
  ): Outline[] {
    return candidates
      .sort((first, second) => getOffsetM(first) - getOffsetM(second))
      .slice(0, count)
      .map(({ outline }) => outline);
  }

  const selection = new Set([
    ...selectNearest(TRACK_COUNT_PER_END, ({ fromOffsetM }) => fromOffsetM),
    ...selectNearest(TRACK_COUNT_PER_END, ({ toOffsetM }) => toOffsetM),
    ...selectNearest(MAX_TRACK_COUNT, ({ fromOffsetM, toOffsetM }) => fromOffsetM + toOffsetM),
  ]);
  return [...selection].slice(0, MAX_TRACK_COUNT);
}
