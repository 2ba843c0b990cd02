import { listCellIds } from '@/database/repositories/mapCells';
import { deleteIncompleteMaps, deleteOfflineMap, listOfflineMaps } from '@/database/repositories/offlineMaps';
import { getBounds } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { MapFrame } from '@/domain/map/frame';
import type { CellDrawing } from '@/domain/map/wayDrawing';
import { getCellRange } from '@/domain/ways/cellGrid';
import type { OfflineMap } from '@/domain/ways/types';
import type { CoreServices, Lifecycle } from '../core';
import { createCellLoader, type CellLoader } from './cellLoader';
import { drawWays } from './drawWays';
import { createMapImporter, type MapImporter } from './mapImporter';
import { createPathNames, type PathNames } from './pathNames';

export interface MapServices extends Lifecycle, MapImporter, PathNames {
  loadWayCells: CellLoader['loadWayCells'];
  drawWays: (frame: MapFrame, signal?: AbortSignal) => Promise<CellDrawing[]>;
  /** True when an offline map has ways in the cell of `coordinate`. */
  hasCoverage: (coordinate: Coordinate) => Promise<boolean>;
  /** Newest first. */
  listMaps: () => Promise<OfflineMap[]>;
  deleteMap: (id: string) => Promise<void>;
}

export function createMapServices(core: CoreServices): MapServices {
  const { queries } = core.database;
  const cellLoader = createCellLoader(queries);
  const importer = createMapImporter(core);

  return {
    ...importer,
    ...createPathNames(queries, cellLoader),
    loadWayCells: cellLoader.loadWayCells,
    drawWays: (frame, signal) => drawWays(cellLoader, frame, signal),
    listMaps: () => listOfflineMaps(queries),
    async hasCoverage(coordinate) {
      return (await listCellIds(queries, getCellRange(getBounds([coordinate]), 'detail'))).length > 0;
    },
    async deleteMap(id) {
      await deleteOfflineMap(queries, id);
      cellLoader.clearCache();
      core.dataChanges.notify('maps');
    },
    // Rows of an incomplete map remain when the app was killed during an import.
    start: () => deleteIncompleteMaps(queries),
    async stop() {
      await importer.cancelImport();
      cellLoader.clearCache();
    },
  };
}
