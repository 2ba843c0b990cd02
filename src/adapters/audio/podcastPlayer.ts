import { createAudioPlayer, type AudioPlayer as NativePlayer, type AudioStatus } from 'expo-audio';
import { SKIP_INTERVAL_S } from '@/domain/player/playback';
import type { AudioPlayer, AudioPlayerEvent } from '@/ports/audio';
import { createEmitter } from '@/utils/emitter';
import { setInterruptionMode, type SilentLoop } from './audioSession';

const STATUS_INTERVAL_MS = 1000;

const LOCK_SCREEN_OPTIONS = {
  showSeekBackward: true,
  showSeekForward: true,
  seekBackwardIntervalSeconds: SKIP_INTERVAL_S,
  seekForwardIntervalSeconds: SKIP_INTERVAL_S,
};

type TrackState =
  | { type: 'empty' | 'seeking' | 'ready' }
  | { type: 'loading'; resolve: () => void; reject: (error: Error) => void };

function convertStatus(status: AudioStatus): AudioPlayerEvent {
  if (status.error) return { type: 'failed' };
  if (status.didJustFinish) return { type: 'finished' };
  return {
    type: 'status',
    // iOS reports a stalled stream as not playing, although it resumes by itself.
    isPlaying: status.playing || status.timeControlStatus === 'waitingToPlayAtSpecifiedRate',
    isBuffering: status.isBuffering,
    positionS: status.currentTime,
    durationS: Number.isFinite(status.duration) && status.duration > 0 ? status.duration : null,
  };
}

/** One native player serves every track, so Android's playback service survives a change in the background. */
export function createPodcastPlayer(silentLoop: SilentLoop): AudioPlayer {
  const events = createEmitter<AudioPlayerEvent>();
  let nativePlayer: NativePlayer | undefined;
  let trackState: TrackState = { type: 'empty' };
  let rate = 1;
  let volume = 1;

  function handleStatus(status: AudioStatus): void {
    if (trackState.type === 'loading') {
      if (status.error) trackState.reject(new Error(`Track failed to load: ${status.error}`));
      else if (status.isLoaded && getNativePlayer().isLoaded) trackState.resolve();
    } else if (trackState.type === 'ready') {
      // iOS can refuse to reactivate a non-mixing session in the background, so it stays active until the next track.
      if (status.didJustFinish) silentLoop.start('track_change');
      events.emit(convertStatus(status));
    }
  }

  function getNativePlayer(): NativePlayer {
    if (!nativePlayer) {
      nativePlayer = createAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS });
      nativePlayer.addListener('playbackStatusUpdate', handleStatus);
    }
    return nativePlayer;
  }

  function replaceTrackState(nextState: TrackState): void {
    if (trackState.type === 'loading') trackState.reject(new Error('Track was replaced while loading'));
    trackState = nextState;
  }

  /** Without explicit tolerances, iOS may land anywhere near `positionS`. */
  function seekTo(positionS: number): Promise<void> {
    return getNativePlayer().seekTo(positionS, 0, 0);
  }

  function pause(): void {
    nativePlayer?.pause();
    silentLoop.stop('track_change');
  }

  return {
    subscribe: events.subscribe,
    seekTo,
    pause,

    async load({ uri, title, artist, artworkUri }, startPositionS) {
      const player = getNativePlayer();
      await new Promise<void>((resolve, reject) => {
        replaceTrackState({ type: 'loading', resolve, reject });
        player.pause();
        player.replace({ uri });
      });
      const seekingState: TrackState = { type: 'seeking' };
      trackState = seekingState;
      await seekTo(startPositionS);
      if (trackState !== seekingState) throw new Error('Track was replaced while seeking');

      player.setPlaybackRate(rate, 'high');
      player.volume = volume;
      player.setActiveForLockScreen(
        true,
        { title, artist, artworkUrl: artworkUri ?? undefined },
        LOCK_SCREEN_OPTIONS,
      );
      trackState = { type: 'ready' };
    },

    unload() {
      replaceTrackState({ type: 'empty' });
      pause();
      nativePlayer?.clearLockScreenControls();
      nativePlayer?.replace(null);
    },

    async play() {
      // Starting first keeps a `pause` that follows at once from being overtaken.
      getNativePlayer().play();
      silentLoop.stop('track_change');
      await setInterruptionMode('doNotMix');
    },

    getPositionS: () => nativePlayer?.currentTime ?? 0,

    setRate(newRate) {
      rate = newRate;
      nativePlayer?.setPlaybackRate(rate, 'high');
    },

    setVolume(newVolume) {
      volume = newVolume;
      if (nativePlayer) nativePlayer.volume = volume;
    },
  };
}
