import { createAudioPlayer, type AudioPlayer as NativePlayer, type AudioStatus } from 'expo-audio';
import { SKIP_INTERVAL_S } from '@/domain/player/playback';
import type { AudioPlayer, AudioPlayerEvent } from '@/ports/audio';
import { createEmitter } from '@/utils/emitter';
import type { AudioSession } from './audioSession';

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

interface PodcastPlayer extends AudioPlayer {
  hasTrack: () => boolean;
}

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
export function createPodcastPlayer(session: AudioSession, userAgent: string): PodcastPlayer {
  const events = createEmitter<AudioPlayerEvent>();
  let nativePlayer: NativePlayer | undefined;
  let trackState: TrackState = { type: 'empty' };
  let rate = 1;
  let volume = 1;
  let isTrackFinished = false;

  /** iOS can refuse to reactivate a non-mixing session in the background, so it is held until audio plays. */
  function updateSession({ didJustFinish, playing }: AudioStatus): void {
    if (didJustFinish) {
      isTrackFinished = true;
      session.acquire('track_change');
    } else if (playing && !isTrackFinished) {
      session.release('track_change');
    }
  }

  function handleStatus(status: AudioStatus): void {
    if (trackState.type === 'loading') {
      if (status.error) trackState.reject(new Error(`Track failed to load: ${status.error}`));
      else if (status.isLoaded && getNativePlayer().isLoaded) trackState.resolve();
    } else if (trackState.type === 'ready') {
      updateSession(status);
      // After a phone call, iOS resumes at rate 1.
      if (status.playing && status.playbackRate !== rate) applyRate();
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

  function applyRate(): void {
    nativePlayer?.setPlaybackRate(rate, 'high');
  }

  function pause(): void {
    nativePlayer?.pause();
    session.release('track_change');
  }

  return {
    subscribe: events.subscribe,
    seekTo,
    pause,
    hasTrack: () => trackState.type !== 'empty',

    async load({ uri, title, artist, artworkUri }, startPositionS) {
      const player = getNativePlayer();
      await new Promise<void>((resolve, reject) => {
        replaceTrackState({ type: 'loading', resolve, reject });
        player.pause();
        player.replace({ uri, headers: { 'User-Agent': userAgent } });
      });
      const seekingState: TrackState = { type: 'seeking' };
      trackState = seekingState;
      await Promise.all([seekTo(startPositionS), session.setMode('doNotMix')]);
      if (trackState !== seekingState) throw new Error('Track was replaced while seeking');

      applyRate();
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
      isTrackFinished = false;
      // Starting first keeps a `pause` that follows at once from being overtaken.
      getNativePlayer().play();
      await session.setMode('doNotMix');
    },

    getPositionS: () => nativePlayer?.currentTime ?? 0,

    setRate(newRate) {
      rate = newRate;
      applyRate();
    },

    setVolume(newVolume) {
      volume = newVolume;
      if (nativePlayer) nativePlayer.volume = volume;
    },
  };
}
