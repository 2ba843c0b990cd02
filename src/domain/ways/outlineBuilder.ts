import { wrapDegrees, type Coordinate } from '../geo/coordinate';

/** Height of the latitude bands whose extreme points are kept: about 22 m. */
const BAND_HEIGHT_DEG = 0.0002;

function isLeftTurn(from: Coordinate, via: Coordinate, to: Coordinate): boolean {
  return (via.lon - from.lon) * (to.lat - from.lat) > (via.lat - from.lat) * (to.lon - from.lon);
}

/** One side of Andrew's monotone chain, without its last point. */
function getHalfHull(sortedPoints: readonly Coordinate[]): Coordinate[] {
  const hull: Coordinate[] = [];
  for (const point of sortedPoints) {
    while (hull.length >= 2 && !isLeftTurn(hull[hull.length - 2], hull[hull.length - 1], point)) hull.pop();
    hull.push(point);
  }
  return hull.slice(0, -1);
}

/** Approximates the convex hull of any number of points, keeping two of them per latitude band. */
export class OutlineBuilder {
  private readonly bands = new Map<number, { west: Coordinate; east: Coordinate }>();
  private originLon: number | undefined;

  addPoint({ lat, lon }: Coordinate): void {
    this.originLon ??= lon;
    const point = { lat, lon: this.originLon + wrapDegrees(lon - this.originLon) };
    const bandIndex = Math.floor(lat / BAND_HEIGHT_DEG);
    const band = this.bands.get(bandIndex);
    if (!band) this.bands.set(bandIndex, { west: point, east: point });
    else if (point.lon < band.west.lon) band.west = point;
    else if (point.lon > band.east.lon) band.east = point;
  }

  /** Returns a closed ring. */
  getOutline(): Coordinate[] {
    const points = [...this.bands.values()]
      .flatMap(({ west, east }) => [west, east])
      .sort((first, second) => first.lon - second.lon || first.lat - second.lat);
    const ring = [...getHalfHull(points), ...getHalfHull([...points].reverse()), ...points.slice(0, 1)];
    return ring.map(({ lat, lon }) => ({ lat, lon: wrapDegrees(lon) }));
  }
}
