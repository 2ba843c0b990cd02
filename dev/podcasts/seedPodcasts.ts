import { updateEpisode } from '@/database/repositories/episodes';
import type { PlaybackProgress } from '@/domain/podcasts/types';
import type { Services } from '@/services';
import { getMediaPath } from '@/services/podcasts/storagePaths';
import { loadAudioBytes } from './podcastHost';
import { DEMO_SHOWS } from './shows';

/** The episodes that start out downloaded, by title. */
const DOWNLOADED_EPISODES: Record<string, Partial<PlaybackProgress> | undefined> = {
  'Pacing your first 50K': { positionS: 72 },
  'Hills without the hurt': {},
  'The taper, and why it feels wrong': { isPlayed: true },
  'Reading a ridge before you climb it': {},
  'The coast path at low tide': {},
  'Slow is a skill': { positionS: 25 },
};

export async function seedPodcasts({ podcasts, adapters, database }: Services): Promise<void> {
  const audio = await loadAudioBytes();
  for (const show of DEMO_SHOWS) {
    const { feedId } = await podcasts.feeds.addFeed(`${show.host}/feed.xml`);
    for (const { id, title } of await podcasts.searchEpisodes({ feedId, filter: 'all', searchText: '' })) {
      const progress = DOWNLOADED_EPISODES[title];
      if (!progress) continue;
      const localPath = getMediaPath(feedId, id, 'mp3');
      await adapters.fileStorage.writeBytes(localPath, audio);
      await updateEpisode(database.queries, id, { ...progress, localPath, sizeBytes: audio.length });
    }
  }
}
