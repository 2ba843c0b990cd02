import type { StoreApi } from 'zustand/vanilla';
import type { Episode } from '@/domain/podcasts/types';
import type { AudioPlayer, PlaybackStatus } from '@/ports/audio';
import type { PlaybackFailure, PlayerState } from '@/store/playerStore';
import { withTimeout } from '@/utils/async';
import { logError } from '@/utils/errors';
import { clamp } from '@/utils/math';
import type { CoreServices } from '../core';
import type { PodcastServices } from '../podcasts';
import { resolveTrack } from './trackResolver';

const SAVE_INTERVAL_S = 10;
const LOAD_TIMEOUT_MS = 30_000;

/** Plays the current episode and saves its position. */
export interface Playback {
  /** Saves the previous episode's position and makes `episode` current. Its audio loads on `play`. */
  setEpisode(episode: Episode | null, shouldPlay: boolean): Promise<void>;
  /** Never rejects: a failure is set in the store. */
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionS: number): Promise<void>;
  skipBy(offsetS: number): Promise<void>;
  /** Reports a stream that is waiting for data as failed, when the phone is offline. */
  failStalledStream(): void;
}

interface PlaybackOptions {
  podcasts: PodcastServices;
  player: AudioPlayer;
  store: StoreApi<PlayerState>;
  onFinished: (episode: Episode) => void;
  onConnectionLost: () => void;
}

/** What the player holds for the current episode. Each load has its own object, to detect a later one. */
type Source = { type: 'none' | 'loading' | 'file' | 'stream' };

export function createPlayback(core: CoreServices, options: PlaybackOptions): Playback {
  const { podcasts, player, store } = options;
  let source: Source = { type: 'none' };
  let savedPositionS = 0;
  let lastSave = Promise.resolve();

  const isLoaded = (): boolean => source.type === 'file' || source.type === 'stream';
  const isOnline = (): boolean => core.networkStore.getState().isOnline;
  const getPositionS = (): number => (isLoaded() ? player.getPositionS() : store.getState().positionS);

  /** Resolves once `positionS` is stored, also when an earlier call is still writing it. */
  function savePosition(positionS: number): Promise<void> {
    store.setState({ positionS });
    const { episode, durationS } = store.getState();
    if (episode && positionS !== savedPositionS) {
      savedPositionS = positionS;
      lastSave = podcasts
        .saveProgress(episode.id, { positionS, durationS })
        .catch((error) => logError('saveProgress', error));
    }
    return lastSave;
  }

  function unloadSource(): void {
    source = { type: 'none' };
    player.unload();
    store.setState({ isPlaying: false, isBuffering: false });
  }

  function reportFailure(failure: PlaybackFailure): void {
    const { isPlaying, positionS } = store.getState();
    void savePosition(positionS);
    source = { type: 'none' };
    player.pause();
    store.setState({ isPlaying: false, isBuffering: false, failure });
    if (isPlaying && failure === 'offline') options.onConnectionLost();
  }

  function isStreamOffline(): boolean {
    return !isOnline() && (source.type === 'stream' || !store.getState().episode?.localPath);
  }

  function handleFailure(): void {
    reportFailure(isStreamOffline() ? 'offline' : 'unplayable');
  }

  // iOS waits for a stalled stream indefinitely instead of reporting an error.
  function failStalledStream(): void {
    if (store.getState().isBuffering && isStreamOffline()) reportFailure('offline');
  }

  function handleStatus({ isPlaying, isBuffering, positionS, durationS }: PlaybackStatus): void {
    store.setState((state) => ({
      isPlaying,
      isBuffering,
      positionS,
      durationS: durationS ?? state.durationS,
    }));
    const unsavedS = Math.abs(positionS - savedPositionS) / core.settings.getPreferences().playbackRate;
    if (!isPlaying || unsavedS >= SAVE_INTERVAL_S) void savePosition(positionS);
    failStalledStream();
  }

  player.subscribe((event) => {
    const { episode } = store.getState();
    if (!episode || !isLoaded()) return;
    if (event.type === 'status') return handleStatus(event);
    if (event.type === 'failed') return handleFailure();
    source = { type: 'none' };
    savedPositionS = 0;
    store.setState({ isPlaying: false, isBuffering: false, positionS: 0 });
    options.onFinished(episode);
  });

  async function loadAndPlay(episode: Episode): Promise<void> {
    const loading: Source = { type: 'loading' };
    source = loading;
    store.setState({ isBuffering: true });
    try {
      const track = await resolveTrack(core, podcasts, episode);
      if (source !== loading) return;
      if (!track) return reportFailure(episode.audioUri === '' ? 'unplayable' : 'offline');
      const startPositionS = store.getState().positionS;
      await withTimeout(player.load(track, startPositionS), LOAD_TIMEOUT_MS);
      if (source !== loading) return;

      // The runner may have paused or sought while the track was loading.
      const { isPlaying, positionS } = store.getState();
      source = { type: track.uri === episode.audioUri ? 'stream' : 'file' };
      store.setState({ isBuffering: false });
      await Promise.all([
        positionS !== startPositionS && player.seekTo(positionS),
        isPlaying && player.play(),
      ]);
    } catch {
      if (source === loading) handleFailure();
    }
  }

  async function play(): Promise<void> {
    const { episode } = store.getState();
    if (!episode) return;
    store.setState({ isPlaying: true, failure: null });
    const hasNewDownload = source.type === 'stream' && episode.localPath !== null;
    if (source.type === 'none' || hasNewDownload) await loadAndPlay(episode);
    else if (isLoaded()) await player.play().catch(handleFailure);
  }

  async function seekTo(requestedS: number): Promise<void> {
    const positionS = clamp(requestedS, 0, store.getState().durationS ?? Infinity);
    await Promise.all([savePosition(positionS), isLoaded() && player.seekTo(positionS)]);
  }

  function replaceEpisode(episode: Episode | null, shouldPlay: boolean): void {
    // Unloading ends the lock-screen session, which the background may not be allowed to start again.
    if (shouldPlay) source = { type: 'none' };
    else unloadSource();
    savedPositionS = episode?.positionS ?? 0;
    store.setState({
      episode,
      positionS: savedPositionS,
      durationS: episode?.durationS ?? null,
      failure: null,
    });
  }

  return {
    play,
    seekTo,
    failStalledStream,
    skipBy: (offsetS) => seekTo(getPositionS() + offsetS),

    async pause() {
      player.pause();
      store.setState({ isPlaying: false });
      await savePosition(getPositionS());
    },

    async setEpisode(episode, shouldPlay) {
      const isSameEpisode = episode?.id === store.getState().episode?.id;
      const isFileDeleted = source.type === 'file' && !episode?.localPath;
      if (!isSameEpisode || isFileDeleted) await savePosition(getPositionS());

      if (!isSameEpisode) replaceEpisode(episode, shouldPlay);
      else if (isFileDeleted) unloadSource();
      store.setState({ episode });
      if (shouldPlay) void play();
    },
  };
}
