import { Mutex } from 'async-mutex';
import { clearDatabase } from '@/database/clearDatabase';
import type { ExternalFile } from '@/ports/files';
import { UserFacingError } from '@/utils/errors';
import type { CoreServices, Lifecycle } from '../core';
import { DATA_TOPICS } from '../core/dataChanges';
import type { RunServices } from '../run';
import { applyExport } from './applyExport';
import { exportAllData, type ExportOptions } from './exportAllData';
import { openExport, type OpenedExport } from './openExport';

export interface DataServices {
  /** Packs every record into one zip file and opens the share sheet. */
  exportAllData: (options?: ExportOptions) => Promise<void>;
  /** Validates and releases `file`, and changes nothing. Rejects with a `RestoreError` for an unusable one. */
  openExport: (file: ExternalFile) => Promise<OpenedExport>;
  /** Replaces the data on the phone, completely or not at all. */
  restoreExport: (openedExport: OpenedExport, onProgress?: (fraction: number) => void) => Promise<void>;
  deleteAllData: () => Promise<void>;
}

export function createDataServices(
  core: CoreServices,
  { lifecycle, run }: { run: RunServices; lifecycle: Lifecycle },
): DataServices {
  const { adapters, database, dataChanges, settings } = core;
  /** An export must not read, or leave its file behind, during a restore or a deletion. */
  const mutex = new Mutex();

  /** Stops every feature during `changeData`, so that none writes or keeps old state, then reloads them. */
  function runWithFeaturesStopped(changeData: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        await lifecycle.stop();
        await changeData();
      } finally {
        await lifecycle.start();
        dataChanges.notify(...DATA_TOPICS);
      }
    });
  }

  return {
    exportAllData: (options) => mutex.runExclusive(() => exportAllData(core, options)),
    openExport: (file) => openExport(file).finally(() => file.release()),

    async restoreExport(openedExport, onProgress) {
      if (run.isRunInProgress()) throw new UserFacingError('Save or discard your run before restoring.');
      await runWithFeaturesStopped(() => applyExport(core, openedExport, onProgress));
    },

    deleteAllData: () =>
      runWithFeaturesStopped(async () => {
        await adapters.notifications.cancelAll();
        // Files go first, because rewriting the database needs free space.
        await adapters.fileStorage.deleteAllFiles();
        await clearDatabase(database);
        // Settings go last: after a failure, the runner is still in Settings and can try again.
        await settings.deleteSettings();
      }),
  };
}
