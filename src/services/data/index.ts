import { clearDatabase } from '@/database/clearDatabase';
import type { CoreServices, Lifecycle } from '../core';
import { DATA_TOPICS } from '../core/dataChanges';
import type { RunServices } from '../run';

export interface DataServices {
  deleteAllData(): Promise<void>;
}

export function createDataServices(
  { adapters, database, dataChanges, settings }: CoreServices,
  { lifecycle }: { run: RunServices; lifecycle: Lifecycle },
): DataServices {
  return {
    async deleteAllData() {
      await lifecycle.stop();
      try {
        await adapters.notifications.cancelAll();
        await clearDatabase(database);
        await adapters.fileStorage.deleteAllFiles();
        await settings.deleteSettings();
      } finally {
        await lifecycle.start();
        dataChanges.notify(...DATA_TOPICS);
      }
    },
  };
}
