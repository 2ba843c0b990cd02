import { canPlayEpisode } from '@/domain/player/playback';
import type { Episode } from '@/domain/podcasts/types';
import type { AudioTrack } from '@/ports/audio';
import type { CoreServices } from '../core';
import type { PodcastServices } from '../podcasts';

/** Prefers the download to the stream. Returns null when neither is available. */
export async function resolveTrack(
  { adapters, networkStore }: CoreServices,
  podcasts: PodcastServices,
  episode: Episode,
): Promise<AudioTrack | null> {
  const localUri = await podcasts.resolveLocalUri(episode.id);
  if (!localUri && !canPlayEpisode({ ...episode, localPath: null }, networkStore.getState().isOnline))
    return null;
  return {
    uri: localUri ?? episode.audioUri,
    title: episode.title,
    artist: episode.feedTitle ?? 'Farstride',
    artworkUri: episode.artworkPath && (await adapters.fileStorage.getUri(episode.artworkPath)),
  };
}
