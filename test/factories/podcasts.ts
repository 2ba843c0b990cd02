import { insertEpisodes, type NewEpisode } from '@/database/repositories/episodes';
import { getFeed, insertFeeds } from '@/database/repositories/feeds';
import type { Episode, PodcastFeed } from '@/domain/podcasts/types';
import type { Services } from '@/services';
import { getMediaPath } from '@/services/podcasts/storagePaths';

const DEFAULT_FEED_ID = 'feed-1';

/** Returns `byteCount` bytes that start like an MP3 file. */
export function createAudioBytes(byteCount = 1000) {
  const bytes = new Uint8Array(byteCount);
  bytes.set(new TextEncoder().encode('ID3'));
  return bytes;
}

export function createEpisode(overrides: Partial<Episode> = {}): Episode {
  const id = overrides.id ?? 'episode-1';
  return {
    id,
    feedId: DEFAULT_FEED_ID,
    feedTitle: 'The Long Run',
    artworkPath: null,
    title: 'Pacing your first 50K',
    audioUri: `https://audio.example/${id}.mp3`,
    localPath: null,
    publishedAt: Date.UTC(2027, 2, 1, 12),
    sizeBytes: null,
    durationS: 1800,
    positionS: 0,
    isPlayed: false,
    chapters: [],
    ...overrides,
  };
}

/** Stores a feed that has just been refreshed. */
export async function storeFeed({ adapters, database }: Services, overrides: Partial<PodcastFeed> = {}) {
  const id = overrides.id ?? DEFAULT_FEED_ID;
  const feed: PodcastFeed = {
    id,
    url: `https://feeds.example/${id}.xml`,
    title: 'The Long Run',
    author: null,
    description: '',
    artworkUrl: null,
    artworkPath: null,
    cachedArtworkUrl: null,
    etag: null,
    lastModified: null,
    refreshedAt: adapters.clock.now(),
    ...overrides,
  };
  await insertFeeds(database.queries, [feed]);
  return feed;
}

/** Stores an episode, its feed when that is missing and, with `isDownloaded`, its audio file. */
export async function storeEpisode(
  services: Services,
  { isDownloaded = false, ...overrides }: Partial<NewEpisode> & { isDownloaded?: boolean } = {},
): Promise<Episode> {
  const { adapters, database } = services;
  const episode = createEpisode({ id: adapters.createId(), ...overrides });
  if (episode.feedId !== null && !(await getFeed(database.queries, episode.feedId))) {
    await storeFeed(services, { id: episode.feedId });
  }
  if (isDownloaded) {
    episode.localPath = getMediaPath(episode.feedId, episode.id, 'mp3');
    await adapters.fileStorage.writeBytes(episode.localPath, createAudioBytes());
  }
  await insertEpisodes(database.queries, [{ descriptionHtml: '', ...episode }]);
  return (await services.podcasts.getEpisode(episode.id))!;
}
