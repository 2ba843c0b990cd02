import type { Queries } from '@/database/database';
import { getCells, listCellIds } from '@/database/repositories/mapCells';
import type { Bounds } from '@/domain/geo/bounds';
import { getCellRange, type CellLevel } from '@/domain/ways/cellGrid';
import type { WayCell } from '@/domain/ways/types';
import { splitIntoChunks } from '@/utils/array';

/** Holds the widest view of detail cells and a long snap at once: about 20 MB in a dense city. */
const MAX_CACHED_CELL_COUNT = 400;
const CELLS_PER_QUERY = 100;

export interface CellLoader {
  /** Returns the cells of every offline map that reach into `bounds`. Overlapping maps repeat a way. */
  loadWayCells: (bounds: Bounds, level?: CellLevel) => Promise<WayCell[]>;
  clearCache: () => void;
}

export function createCellLoader(queries: Queries): CellLoader {
  /** In order of last use, oldest first. */
  const cache = new Map<number, WayCell>();

  function cacheCell(id: number, loadedCell: WayCell): WayCell {
    // A concurrent load may have cached the cell first, and callers key their own caches by its identity.
    const cell = cache.get(id) ?? loadedCell;
    cache.delete(id);
    cache.set(id, cell);
    const [oldestId] = cache.keys();
    if (cache.size > MAX_CACHED_CELL_COUNT) cache.delete(oldestId);
    return cell;
  }

  return {
    async loadWayCells(bounds, level = 'detail') {
      const ids = await listCellIds(queries, getCellRange(bounds, level));
      const cells = new Map(ids.map((id) => [id, cache.get(id)]));
      const missingIds = ids.filter((id) => !cache.has(id));
      for (const chunk of splitIntoChunks(missingIds, CELLS_PER_QUERY)) {
        for (const [id, cell] of await getCells(queries, chunk)) cells.set(id, cell);
      }
      return [...cells].flatMap(([id, cell]) => (cell ? [cacheCell(id, cell)] : []));
    },
    clearCache: () => cache.clear(),
  };
}
