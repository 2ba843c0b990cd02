import { insertCells } from '@/database/repositories/mapCells';
import { insertPathNames } from '@/database/repositories/mapPathNames';
import { completeMap, deleteOfflineMap, insertIncompleteMap } from '@/database/repositories/offlineMaps';
import type { PlacedCell } from '@/domain/ways/cellBuilder';
import type { MapBuilder } from '@/domain/ways/mapBuilder';
import type { OfflineMap } from '@/domain/ways/types';
import type { CoreAdapters } from '@/ports/core';
import { splitIntoChunks } from '@/utils/array';
import type { CoreServices } from '../core';

/** Statements are kept short, because a run in progress shares the database connection. */
const MAX_BATCH_POINT_COUNT = 50_000;
const MAX_BATCH_CELL_COUNT = 200;
const NAME_BATCH_SIZE = 500;

export interface ImportContext extends Pick<CoreServices, 'database' | 'dataChanges'> {
  adapters: Pick<CoreAdapters, 'clock' | 'createId'>;
}

function* groupIntoBatches(cells: Iterable<PlacedCell>): Generator<PlacedCell[]> {
  let batch: PlacedCell[] = [];
  let pointCount = 0;
  for (const placedCell of cells) {
    batch.push(placedCell);
    pointCount += placedCell.cell.latitudesE7.length;
    if (pointCount < MAX_BATCH_POINT_COUNT && batch.length < MAX_BATCH_CELL_COUNT) continue;
    yield batch;
    batch = [];
    pointCount = 0;
  }
  yield batch;
}

/** Stores the content of `builder`. When `onProgress` or a write throws, the stored rows are deleted. */
export async function storeMap(
  { adapters, database: { queries } }: ImportContext,
  name: string,
  builder: MapBuilder,
  onProgress: (fraction: number) => void,
): Promise<OfflineMap> {
  const id = adapters.createId();
  const nameBatches = splitIntoChunks(builder.getPathNames(), NAME_BATCH_SIZE);
  const stepCount = builder.cellCount + nameBatches.length;
  let completedStepCount = 0;

  const { wayCount } = builder;
  await insertIncompleteMap(queries, {
    id,
    name,
    wayCount,
    outline: builder.getOutline(),
    createdAt: adapters.clock.now(),
  });
  try {
    for (const batch of groupIntoBatches(builder.takeCells())) {
      await insertCells(queries, id, batch);
      completedStepCount += batch.length;
      onProgress(completedStepCount / stepCount);
    }
    for (const batch of nameBatches) {
      await insertPathNames(queries, id, batch);
      onProgress(++completedStepCount / stepCount);
    }
    return await completeMap(queries, id);
  } catch (error) {
    await deleteOfflineMap(queries, id);
    throw error;
  }
}
