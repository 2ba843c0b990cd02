import { and, between, eq, inArray, or } from 'drizzle-orm';
import type { PlacedCell } from '@/domain/ways/cellBuilder';
import { decodeCellGeometry, encodeCellGeometry } from '@/domain/ways/cellEncoding';
import type { CellRange } from '@/domain/ways/cellGrid';
import type { WayCell } from '@/domain/ways/types';
import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { mapCells, offlineMaps } from '../schema/maps';

export function insertCells(queries: Queries, mapId: string, cells: readonly PlacedCell[]): Promise<void> {
  const rows = cells.map(({ cell, ...position }) => ({
    ...position,
    mapId,
    geometry: encodeCellGeometry(cell),
    wayNames: cell.wayNames,
  }));
  return insertRows(queries, mapCells, rows);
}

export async function listCellIds(queries: Queries, { level, rows, columns }: CellRange): Promise<number[]> {
  const cells = await queries
    .select({ id: mapCells.id })
    .from(mapCells)
    .innerJoin(offlineMaps, eq(offlineMaps.id, mapCells.mapId))
    .where(
      and(
        eq(mapCells.level, level),
        between(mapCells.row, ...rows),
        or(...columns.map((range) => between(mapCells.column, ...range))),
        eq(offlineMaps.isComplete, true),
      ),
    );
  return cells.map(({ id }) => id);
}

export async function getCells(queries: Queries, ids: number[]): Promise<[id: number, cell: WayCell][]> {
  const rows = await queries
    .select({ id: mapCells.id, geometry: mapCells.geometry, wayNames: mapCells.wayNames })
    .from(mapCells)
    .where(inArray(mapCells.id, ids));
  return rows.map(({ id, geometry, wayNames }) => [id, { ...decodeCellGeometry(geometry), wayNames }]);
}
