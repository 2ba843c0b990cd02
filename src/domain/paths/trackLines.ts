import simplify from 'simplify-js';
import { getDistanceM, getMetersPerDegreeLon, METERS_PER_DEGREE, type Coordinate } from '../geo/coordinate';

/** A longer segment is a gap in the recording or a straight line between planned points, not a path. */
const MAX_SEGMENT_LENGTH_M = 100;
/** Removes most GPS jitter. */
const SIMPLIFICATION_TOLERANCE_M = 2;
/** Douglas-Peucker rescans its input at every split, so a long line is simplified in short sections. */
const SEGMENTS_PER_SECTION = 32;

function simplifyLine(points: readonly Coordinate[]): Coordinate[] {
  const metersPerDegreeLon = getMetersPerDegreeLon(points[0].lat);
  const projectedPoints = points.map(({ lat, lon }) => ({
    x: lon * metersPerDegreeLon,
    y: lat * METERS_PER_DEGREE,
  }));
  const line = [{ lat: points[0].lat, lon: points[0].lon }];
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += SEGMENTS_PER_SECTION) {
    const section = projectedPoints.slice(startIndex, startIndex + SEGMENTS_PER_SECTION + 1);
    for (const { x, y } of simplify(section, SIMPLIFICATION_TOLERANCE_M, true).slice(1)) {
      line.push({ lat: y / METERS_PER_DEGREE, lon: x / metersPerDegreeLon });
    }
  }
  return line;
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
