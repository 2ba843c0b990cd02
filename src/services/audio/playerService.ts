import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import type { StoreApi } from 'zustand/vanilla';
import { listQueuedEpisodeIds, replaceQueuedEpisodeIds } from '@/database/repositories/playQueue';
import { selectRunEpisodes, type RunFill } from '@/domain/player/fillRun';
import { canPlayEpisode } from '@/domain/player/playback';
import type { Episode } from '@/domain/podcasts/types';
import type { AudioPlayer } from '@/ports/audio';
import { createPlayerStore, INITIAL_PLAYER_STATE, type PlayerState } from '@/store/playerStore';
import type { Unsubscribe } from '@/utils/emitter';
import { logError, UserFacingError } from '@/utils/errors';
import type { CoreServices, Lifecycle } from '../core';
import type { PodcastServices } from '../podcasts';
import { createPlayback, type Playback } from './playback';

/** The play queue: its first episode is the current one, and the others are Up next. */
export interface PlayerService extends Lifecycle, Pick<Playback, 'seekTo' | 'skipBy'> {
  store: StoreApi<PlayerState>;
  /** An unfinished current episode moves to the top of Up next. */
  playEpisode(episodeId: string): Promise<void>;
  togglePlayback(): Promise<void>;
  enqueueEpisode(episodeId: string): Promise<void>;
  dequeueEpisode(episodeId: string): Promise<void>;
  /** `upNextIndex` is the episode's new index within Up next. */
  moveEpisode(episodeId: string, upNextIndex: number): Promise<void>;
  clearQueue(): Promise<void>;
  /** Moves downloads that cover `runDurationS` to the front, without interrupting a playing episode. */
  fillRun(runDurationS: number): Promise<RunFill>;
}

export function createPlayerService(
  core: CoreServices,
  podcasts: PodcastServices,
  player: AudioPlayer,
): PlayerService {
  const { database, networkStore, settings } = core;
  const store = createPlayerStore();
  const mutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];

  const playback = createPlayback(core, {
    podcasts,
    player,
    store,
    onFinished: (episode) =>
      changeQueueInBackground(async (queuedIds) => {
        await podcasts.saveProgress(episode.id, { positionS: 0, isPlayed: true });
        await playFirstPlayableEpisode(queuedIds.filter((id) => id !== episode.id));
      }),
    onConnectionLost: () => changeQueueInBackground(playFirstPlayableEpisode),
  });

  const canPlay = (episode: Episode): boolean => canPlayEpisode(episode, networkStore.getState().isOnline);

  /** Runs one change at a time, on the stored order. */
  function changeQueue<Result>(change: (queuedIds: string[]) => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => change(await listQueuedEpisodeIds(database.queries)));
  }

  function changeQueueInBackground(change: (queuedIds: string[]) => Promise<void>): void {
    changeQueue(change).catch((error) => logError('changeQueue', error));
  }

  /** Stores `episodeIds` as the queue, without duplicates, deleted or played episodes. */
  async function setQueue(episodeIds: string[], { shouldPlay = false } = {}): Promise<void> {
    const episodes = (await podcasts.getEpisodes([...new Set(episodeIds)])).filter(
      ({ isPlayed }) => !isPlayed,
    );
    const queuedIds = episodes.map((episode) => episode.id);
    if (!shallow(queuedIds, await listQueuedEpisodeIds(database.queries))) {
      await database.runTransaction((transaction) => replaceQueuedEpisodeIds(transaction, queuedIds));
    }
    await playback.setEpisode(episodes.at(0) ?? null, shouldPlay);
    store.setState({ upNext: episodes.slice(1) });
  }

  /** Skipped episodes stay in Up next. */
  async function playFirstPlayableEpisode(episodeIds: string[]): Promise<void> {
    const episode = (await podcasts.getEpisodes(episodeIds)).find(canPlay);
    if (episode) await setQueue([episode.id, ...episodeIds], { shouldPlay: true });
    else await setQueue(episodeIds);
  }

  async function resetPlayedEpisode(episodeId: string): Promise<void> {
    const episode = await podcasts.getEpisode(episodeId);
    if (episode?.isPlayed) await podcasts.saveProgress(episodeId, { positionS: 0, isPlayed: false });
  }

  return {
    store,
    seekTo: playback.seekTo,
    skipBy: playback.skipBy,
    togglePlayback: () => (store.getState().isPlaying ? playback.pause() : playback.play()),
    clearQueue: () => changeQueue(() => setQueue([])),
    dequeueEpisode: (episodeId) =>
      changeQueue((queuedIds) => setQueue(queuedIds.filter((id) => id !== episodeId))),

    playEpisode: (episodeId) =>
      changeQueue(async (queuedIds) => {
        const episode = await podcasts.getEpisode(episodeId);
        if (!episode || !canPlay(episode))
          throw new UserFacingError('Download this episode to play it offline.');
        await resetPlayedEpisode(episodeId);
        await setQueue([episodeId, ...queuedIds], { shouldPlay: true });
      }),

    enqueueEpisode: (episodeId) =>
      changeQueue(async (queuedIds) => {
        await resetPlayedEpisode(episodeId);
        await setQueue([...queuedIds, episodeId]);
      }),

    moveEpisode: (episodeId, upNextIndex) =>
      changeQueue(async (queuedIds) => {
        // The episode can start playing or leave the queue while its row is being dragged.
        if (!queuedIds.slice(1).includes(episodeId)) return;
        const episodeIds = queuedIds.filter((id) => id !== episodeId);
        episodeIds.splice(upNextIndex + 1, 0, episodeId);
        await setQueue(episodeIds);
      }),

    fillRun: (runDurationS) =>
      changeQueue(async (queuedIds) => {
        const { playbackRate } = settings.getPreferences();
        const downloads = await podcasts.listDownloadedEpisodes();
        const fill = selectRunEpisodes({ downloads, queuedIds, runDurationS, playbackRate });
        const playingIds = store.getState().isPlaying ? queuedIds.slice(0, 1) : [];
        await setQueue([...playingIds, ...fill.episodeIds, ...queuedIds]);
        return fill;
      }),

    async start() {
      player.setRate(settings.getPreferences().playbackRate);
      subscriptions = [
        settings.store.subscribe(({ preferences }) => player.setRate(preferences.playbackRate)),
        networkStore.subscribe(playback.failStalledStream),
        core.dataChanges.subscribe((topics) => {
          if (topics.includes('episodes') || topics.includes('feeds')) changeQueueInBackground(setQueue);
        }),
      ];
      await changeQueue(setQueue);
    },

    async stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      await mutex.runExclusive(() => playback.setEpisode(null, false));
      store.setState(INITIAL_PLAYER_STATE);
    },
  };
}
