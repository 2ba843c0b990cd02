import type { Services } from '@/services';
import { flushPromises } from '../waitUntil';
import { storeEpisode } from './podcasts';

type EpisodeOptions = NonNullable<Parameters<typeof storeEpisode>[1]>;

/** Stores and queues `episodes`, downloaded unless stated otherwise, and plays the first. */
export async function playEpisodes(services: Services, episodes: EpisodeOptions[]) {
  for (const options of episodes) {
    const { id } = await storeEpisode(services, { isDownloaded: true, ...options });
    await services.audio.player.enqueueEpisode(id);
  }
  await services.audio.player.togglePlayback();
}

/** Returns the ids of the current episode and of Up next, once pending changes are applied. */
export async function getQueuedIds(services: Services) {
  await flushPromises();
  const { episode, upNext } = services.audio.player.store.getState();
  return episode ? [episode, ...upNext].map(({ id }) => id) : [];
}
