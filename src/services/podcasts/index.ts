import { logError } from '@/utils/errors';
import type { CoreServices, Lifecycle } from '../core';
import { createAudioFileService, type AudioFileService } from './audioFileService';
import { createDownloadQueue, type DownloadQueue } from './downloadQueue';
import { createEpisodeService, type EpisodeService } from './episodeService';
import { createFeedService, type FeedService } from './feedService';
import { createFeedSync, type FeedSync } from './feedSync';
import { createOpmlService, type OpmlService } from './opmlService';

export interface PodcastServices extends EpisodeService, AudioFileService, OpmlService, Lifecycle {
  feeds: FeedService;
  feedSync: FeedSync;
  downloads: DownloadQueue;
}

export function createPodcastServices(
  core: CoreServices,
  { isRunInProgress }: { isRunInProgress: () => boolean },
): PodcastServices {
  const episodes = createEpisodeService(core);
  const downloads = createDownloadQueue(core);
  const audioFiles = createAudioFileService(core, downloads);
  const feedSync = createFeedSync(core, isRunInProgress);
  const feeds = createFeedService(core, feedSync, downloads);
  let fileCheck: Promise<void> | undefined;

  return {
    ...episodes,
    ...audioFiles,
    ...createOpmlService(core),
    feeds,
    feedSync,
    downloads,
    async start() {
      await downloads.start();
      fileCheck = audioFiles
        .clearMissingPaths()
        .catch((error: unknown) => logError('clearMissingPaths', error));
    },
    async stop() {
      await feeds.stop();
      await Promise.all([feedSync.stop(), downloads.stop(), fileCheck]);
      episodes.savedProgressStore.setState({}, true);
    },
  };
}
