import type { Coordinate } from '../geo/coordinate';

/** About a centimeter: the resolution of map coordinates, and above any interpolation error. */
const SAME_POSITION_TOLERANCE_DEG = 1e-7;

export function isSamePosition(first: Coordinate, second: Coordinate): boolean {
  return (
    Math.abs(first.lat - second.lat) < SAME_POSITION_TOLERANCE_DEG &&
    Math.abs(first.lon - second.lon) < SAME_POSITION_TOLERANCE_DEG
  );
}

/** Concatenates `lines` without repeating a point. */
export function joinLines(lines: readonly (readonly Coordinate[])[]): Coordinate[] {
  return lines
    .flat()
    .filter((point, index, points) => index === 0 || !isSamePosition(points[index - 1], point));
}
