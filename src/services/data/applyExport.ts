import { replaceRecords, type PointSource } from '@/database/export/replaceRecords';
import { yieldToEventLoop } from '@/utils/async';
import { logError } from '@/utils/errors';
import type { CoreServices } from '../core';
import { getFeedDirectory } from '../podcasts/storagePaths';
import type { OpenedExport } from './openExport';

/** Wraps the readers of `openedExport`, so that each route and run counts as one step. */
function trackProgress(openedExport: OpenedExport, onProgress?: (fraction: number) => void): PointSource {
  const { routes, runs } = openedExport.records;
  let finishedCount = 0;

  async function finishStep<Result>(result: Result): Promise<Result> {
    finishedCount++;
    onProgress?.(finishedCount / (routes.length + runs.length));
    await yieldToEventLoop();
    return result;
  }

  return {
    readRoutePoints: (routeId) => openedExport.readRoutePoints(routeId).then(finishStep),
    readTrace: (runId) => openedExport.readTrace(runId).then(finishStep),
  };
}

/** Replaces the records and the settings: both, or after a failure neither. */
export async function applyExport(
  { adapters, database, settings }: CoreServices,
  openedExport: OpenedExport,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const previousSettings = settings.store.getState();
  const replacedFeedIds = await database
    .runTransaction(async (transaction) => {
      const feedIds = await replaceRecords(
        transaction,
        openedExport.records,
        trackProgress(openedExport, onProgress),
      );
      // Settings are stored outside SQLite. Written last, only a failed commit can follow them.
      await settings.replaceSettings(openedExport.settings);
      return feedIds;
    })
    .catch(async (error: unknown) => {
      if (settings.store.getState() !== previousSettings) await settings.replaceSettings(previousSettings);
      throw error;
    });

  // The restore has succeeded, so a leftover file is not reported as its failure.
  for (const feedId of replacedFeedIds) {
    await adapters.fileStorage
      .deleteDirectory(getFeedDirectory(feedId))
      .catch((error) => logError('deleteDirectory', error));
  }
}
