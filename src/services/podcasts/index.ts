import type { CoreServices, Lifecycle } from '../core';
import { createEpisodeService, type EpisodeService } from './episodeService';

export interface PodcastServices extends EpisodeService, Lifecycle {}

export function createPodcastServices(
  core: CoreServices,
  features: { isRunInProgress: () => boolean },
): PodcastServices {
  const episodes = createEpisodeService(core);
  return {
    ...episodes,
    async start() {},
    async stop() {
      episodes.savedProgressStore.setState({}, true);
    },
  };
}
