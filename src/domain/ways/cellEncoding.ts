import type { WayCell } from './types';

const WORD_BYTES = 4;
/** The way count and the point count. */
const HEADER_WORD_COUNT = 2;

type CellGeometry = Omit<WayCell, 'wayNames'>;

function createViews(buffer: ArrayBuffer): CellGeometry {
  const [wayCount, pointCount] = new Uint32Array(buffer, 0, HEADER_WORD_COUNT);
  const wayStarts = new Uint32Array(buffer, HEADER_WORD_COUNT * WORD_BYTES, wayCount + 1);
  const latitudesE7 = new Int32Array(buffer, wayStarts.byteOffset + wayStarts.byteLength, pointCount);
  const longitudesE7 = new Int32Array(buffer, latitudesE7.byteOffset + latitudesE7.byteLength, pointCount);
  const wayClasses = new Uint8Array(buffer, longitudesE7.byteOffset + longitudesE7.byteLength, wayCount);
  return { wayStarts, latitudesE7, longitudesE7, wayClasses };
}

/** Lays the arrays end to end, so that decoding costs nothing per point. */
export function encodeCellGeometry(cell: CellGeometry): Uint8Array {
  const wayCount = cell.wayClasses.length;
  const pointCount = cell.latitudesE7.length;
  const buffer = new ArrayBuffer((HEADER_WORD_COUNT + wayCount + 1 + 2 * pointCount) * WORD_BYTES + wayCount);
  new Uint32Array(buffer, 0, HEADER_WORD_COUNT).set([wayCount, pointCount]);
  const views = createViews(buffer);
  views.wayStarts.set(cell.wayStarts);
  views.latitudesE7.set(cell.latitudesE7);
  views.longitudesE7.set(cell.longitudesE7);
  views.wayClasses.set(cell.wayClasses);
  return new Uint8Array(buffer);
}

export function decodeCellGeometry(bytes: Uint8Array): CellGeometry {
  // The copy aligns the data, which a database driver does not guarantee.
  return createViews(new Uint8Array(bytes).buffer);
}
