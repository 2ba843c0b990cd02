import type { Coordinate } from '../geo/coordinate';
import { CellBuilder, type PlacedCell } from './cellBuilder';
import { OutlineBuilder } from './outlineBuilder';
import { WAY_CLASS, type NamedPath, type WayAttributes, type WayClass, type WayPoints } from './types';
import { getWayCoordinate, subdivideLongSegments, thinWayPoints } from './wayPoints';

/** About 70 m: two pixels at the highest zoom that draws overview cells. */
const OVERVIEW_SPAN_E7 = 6000;
/** Ways with one name become one search entry per square of this size. */
const NAME_AREA_DEG = 0.05;

export type PathName = Omit<NamedPath, 'mapName'>;

/** Collects the walkable ways of one offline map into cells, search entries and an outline. */
export class MapBuilder {
  wayCount = 0;
  pointCount = 0;
  private readonly detailCells = new CellBuilder('detail');
  private readonly overviewCells = new CellBuilder('overview');
  private readonly outline = new OutlineBuilder();
  private readonly nameIndexes = new Map<string | null, number>();
  private readonly pathNames = new Map<string, PathName>();

  get cellCount(): number {
    return this.detailCells.cellCount + this.overviewCells.cellCount;
  }

  get pathNameCount(): number {
    return this.pathNames.size;
  }

  /** Each of `stretches` has at least two points. A way without stretches is ignored. */
  addWay({ wayClass, name }: WayAttributes, stretches: readonly WayPoints[]): void {
    if (stretches.length === 0) return;
    this.wayCount++;
    const nameIndex = this.nameIndexes.get(name) ?? this.nameIndexes.size;
    this.nameIndexes.set(name, nameIndex);
    if (name !== null) this.addPathName(name, wayClass, stretches[0]);

    for (const stretch of stretches) {
      const points = subdivideLongSegments(stretch);
      this.pointCount += points.latitudesE7.length;
      this.detailCells.addWay(wayClass, nameIndex, points);
      if (wayClass === WAY_CLASS.majorRoad) {
        this.overviewCells.addWay(wayClass, 0, thinWayPoints(points, OVERVIEW_SPAN_E7));
      }
      this.outline.addPoint(getWayCoordinate(points, 0));
      this.outline.addPoint(getWayCoordinate(points, points.latitudesE7.length - 1));
    }
  }

  getOutline(): Coordinate[] {
    return this.outline.getOutline();
  }

  getPathNames(): PathName[] {
    return [...this.pathNames.values()];
  }

  /** Yields every cell once, freeing the builder's memory on the way. */
  *takeCells(): Generator<PlacedCell> {
    yield* this.detailCells.takeCells([...this.nameIndexes.keys()]);
    yield* this.overviewCells.takeCells([null]);
  }

  private addPathName(name: string, wayClass: WayClass, points: WayPoints): void {
    const { lat, lon } = getWayCoordinate(points, points.latitudesE7.length >> 1);
    const key = `${Math.floor(lat / NAME_AREA_DEG)} ${Math.floor(lon / NAME_AREA_DEG)} ${name}`;
    if (!this.pathNames.has(key)) this.pathNames.set(key, { name, wayClass, lat, lon });
  }
}
