import { CELL_SIZE_E7, type CellLevel } from './cellGrid';
import type { WayCell, WayClass, WayPoints } from './types';

const INITIAL_CAPACITY = 64;
const GROWTH_FACTOR = 1.4;
/** Class, name index and point count precede the points of each way. */
const WAY_HEADER_LENGTH = 3;
/** More than the number of columns, so that a row and a column form one key. */
const ROW_STRIDE = 0x8000;

export interface PlacedCell {
  level: CellLevel;
  row: number;
  column: number;
  cell: WayCell;
}

/** One typed array per cell: a large extract has too many ways for an object each. */
interface CellBuffer {
  row: number;
  column: number;
  values: Int32Array;
  length: number;
  wayCount: number;
}

function reserveValues(buffer: CellBuffer, valueCount: number): Int32Array {
  if (buffer.length + valueCount > buffer.values.length) {
    const values = new Int32Array(Math.ceil((buffer.length + valueCount) * GROWTH_FACTOR));
    values.set(buffer.values);
    buffer.values = values;
  }
  return buffer.values;
}

function convertToWayCell({ values, length, wayCount }: CellBuffer, names: (string | null)[]): WayCell {
  const pointCount = (length - wayCount * WAY_HEADER_LENGTH) / 2;
  const wayClasses = new Uint8Array(wayCount);
  const wayStarts = new Uint32Array(wayCount + 1);
  const latitudesE7 = new Int32Array(pointCount);
  const longitudesE7 = new Int32Array(pointCount);
  const wayNames: (string | null)[] = [];
  let offset = 0;
  for (let wayIndex = 0; wayIndex < wayCount; wayIndex++) {
    wayClasses[wayIndex] = values[offset++];
    wayNames.push(names[values[offset++]]);
    const end = wayStarts[wayIndex] + values[offset++];
    for (let index = wayStarts[wayIndex]; index < end; index++) {
      latitudesE7[index] = values[offset++];
      longitudesE7[index] = values[offset++];
    }
    wayStarts[wayIndex + 1] = end;
  }
  return { wayClasses, wayStarts, latitudesE7, longitudesE7, wayNames };
}

/** Distributes ways over the cells of one level. Each segment goes to the cell of its first point. */
export class CellBuilder {
  private readonly buffers = new Map<number, CellBuffer>();

  constructor(private readonly level: CellLevel) {}

  get cellCount(): number {
    return this.buffers.size;
  }

  addWay(wayClass: WayClass, nameIndex: number, { latitudesE7, longitudesE7 }: WayPoints): void {
    const cellSize = CELL_SIZE_E7[this.level];
    const lastIndex = latitudesE7.length - 1;
    for (let start = 0, end = 1; start < lastIndex; start = end++) {
      const row = Math.floor(latitudesE7[start] / cellSize);
      const column = Math.floor(longitudesE7[start] / cellSize);
      for (; end < lastIndex; end++) {
        const latOffset = latitudesE7[end] - row * cellSize;
        const lonOffset = longitudesE7[end] - column * cellSize;
        if (latOffset < 0 || latOffset >= cellSize || lonOffset < 0 || lonOffset >= cellSize) break;
      }

      const buffer = this.getBuffer(row, column);
      const values = reserveValues(buffer, WAY_HEADER_LENGTH + 2 * (end - start + 1));
      let offset = buffer.length;
      values[offset++] = wayClass;
      values[offset++] = nameIndex;
      values[offset++] = end - start + 1;
      for (let index = start; index <= end; index++) {
        values[offset++] = latitudesE7[index];
        values[offset++] = longitudesE7[index];
      }
      buffer.length = offset;
      buffer.wayCount++;
    }
  }

  /** Yields each cell and frees its buffer. `names` resolves the name indexes. */
  *takeCells(names: (string | null)[]): Generator<PlacedCell> {
    for (const [key, buffer] of this.buffers) {
      this.buffers.delete(key);
      const { row, column } = buffer;
      yield { level: this.level, row, column, cell: convertToWayCell(buffer, names) };
    }
  }

  private getBuffer(row: number, column: number): CellBuffer {
    const key = row * ROW_STRIDE + column;
    let buffer = this.buffers.get(key);
    if (!buffer) {
      buffer = { row, column, values: new Int32Array(INITIAL_CAPACITY), length: 0, wayCount: 0 };
      this.buffers.set(key, buffer);
    }
    return buffer;
  }
}
