import type { StoreApi } from 'zustand/vanilla';
import { readExtract } from '@/domain/osm/readExtract';
import { getMapName } from '@/domain/ways/mapNames';
import type { OfflineMap } from '@/domain/ways/types';
import type { ExternalFile } from '@/ports/files';
import { createMapImportStore, type MapImportState } from '@/store/mapImportStore';
import { getErrorMessage, logError, UserFacingError } from '@/utils/errors';
import { BYTES_PER_MB } from '@/utils/units';
import { storeMap, type ImportContext } from './storeMap';

export const MAX_MAP_FILE_MB = 50;
/** The part of the progress bar that reading fills; storing fills the rest. */
const READING_FRACTION = 0.9;

const OVERSIZED_MESSAGE = `File is larger than ${MAX_MAP_FILE_MB} MB. Download a smaller area, such as one city.`;
const NO_WAYS_MESSAGE = 'No paths or roads found in this file. Download it again, or choose a larger area.';
const FAILURE_MESSAGE = "Couldn't import the map. Check that your phone has free space, then try again.";

export type MapFile = Omit<ExternalFile, 'copyTo'>;

export interface MapImporter {
  importStore: StoreApi<MapImportState>;
  /**
   * Imports and releases `file`. Returns null after a cancellation or a failure: an import outlives its
   * screen, so `importStore` keeps the failure's message.
   */
  importMap: (file: MapFile) => Promise<OfflineMap | null>;
  /** Resolves once nothing of the running import is left, and clears the last failure. */
  cancelImport: () => Promise<void>;
}

class ImportCancelledError extends Error {}

export function createMapImporter(core: ImportContext): MapImporter {
  const importStore = createMapImportStore();
  let isCancelled = false;
  let pendingImport: Promise<OfflineMap | null> | null = null;

  async function readAndStoreMap(file: MapFile): Promise<OfflineMap> {
    if (file.sizeBytes > MAX_MAP_FILE_MB * BYTES_PER_MB) throw new UserFacingError(OVERSIZED_MESSAGE);
    const name = getMapName(file.name);
    const reportProgress = (fraction: number): void => {
      if (isCancelled) throw new ImportCancelledError();
      importStore.setState({ status: 'importing', name, fraction }, true);
    };

    reportProgress(0);
    const builder = await readExtract(file, (fraction) => reportProgress(fraction * READING_FRACTION));
    if (builder.wayCount === 0) throw new UserFacingError(NO_WAYS_MESSAGE);
    return storeMap(core, name, builder, (fraction) =>
      reportProgress(READING_FRACTION + fraction * (1 - READING_FRACTION)),
    );
  }

  async function runImport(file: MapFile): Promise<OfflineMap | null> {
    try {
      const map = await readAndStoreMap(file);
      importStore.setState({ status: 'idle' }, true);
      core.dataChanges.notify('maps');
      return map;
    } catch (error) {
      if (error instanceof ImportCancelledError) return null;
      if (!(error instanceof UserFacingError)) logError('importMap', error);
      importStore.setState({ status: 'failed', message: getErrorMessage(error, FAILURE_MESSAGE) }, true);
      return null;
    }
  }

  return {
    importStore,
    async importMap(file) {
      try {
        if (pendingImport) throw new UserFacingError('Another map is still being imported.');
        isCancelled = false;
        pendingImport = runImport(file).finally(() => (pendingImport = null));
        return await pendingImport;
      } finally {
        await file.release();
      }
    },
    async cancelImport() {
      isCancelled = true;
      await pendingImport;
      importStore.setState({ status: 'idle' }, true);
    },
  };
}
