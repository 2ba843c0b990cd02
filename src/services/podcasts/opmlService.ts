import { insertFeeds, listFeeds } from '@/database/repositories/feeds';
import { parseOpml, writeOpml, type Subscription } from '@/domain/podcasts/opml';
import { getFeedUrlKey } from '@/domain/podcasts/urls';
import type { ExternalFile } from '@/ports/files';
import { UserFacingError } from '@/utils/errors';
import { BYTES_PER_MB } from '@/utils/units';
import type { CoreServices } from '../core';

/** Some apps list every played episode in their export. */
const MAX_OPML_BYTES = 10 * BYTES_PER_MB;
const OPML_FILE_TYPE = { mimeType: 'text/x-opml' };

export interface OpmlService {
  /**
   * Adds the feeds of a picked file without using the network: they are stale, so the next refresh loads
   * their episodes. Returns how many were new, or null when the runner cancels.
   */
  importOpml(): Promise<number | null>;
  exportOpml(): Promise<void>;
}

async function readSubscriptions(file: ExternalFile): Promise<Subscription[]> {
  try {
    if (file.sizeBytes > MAX_OPML_BYTES) throw new UserFacingError('File is larger than 10 MB');
    return parseOpml(await file.readBytes());
  } finally {
    await file.release();
  }
}

export function createOpmlService({
  adapters,
  database,
  dataChanges,
  fileSharing,
}: CoreServices): OpmlService {
  return {
    async importOpml() {
      const file = await adapters.filePicker.pickFile();
      if (!file) return null;
      const subscriptions = await readSubscriptions(file);
      const addedCount = await database.runTransaction(async (transaction) => {
        const knownKeys = new Set((await listFeeds(transaction)).map((feed) => getFeedUrlKey(feed.url)));
        const newFeeds = subscriptions
          .filter(({ url }) => !knownKeys.has(getFeedUrlKey(url)))
          .map((subscription) => ({ ...subscription, id: adapters.createId(), description: '' }));
        await insertFeeds(transaction, newFeeds);
        return newFeeds.length;
      });
      dataChanges.notify('feeds');
      return addedCount;
    },

    async exportOpml() {
      const opml = writeOpml(await listFeeds(database.queries));
      await fileSharing.shareContent('Farstride podcasts.opml', opml, OPML_FILE_TYPE);
    },
  };
}
