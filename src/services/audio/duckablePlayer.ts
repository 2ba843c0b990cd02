import type { AudioPlayer, AudioPlayerEvent } from '@/ports/audio';
import { withTimeout } from '@/utils/async';
import { createEmitter } from '@/utils/emitter';

/** Almost silent. Pausing instead would deactivate the iOS audio session, and with it the speech. */
export const DUCKED_VOLUME = 0.05;
/** A larger step between two status events is a seek, such as one from the lock screen. */
const MAX_PLAYBACK_STEP_S = 5;
/** A track that is restarted this close to its end may not report its end again. */
const MIN_REPLAY_S = 0.5;
/** Seeking a stalled stream must not keep the volume low or delay the next cue. */
const SEEK_TIMEOUT_MS = 1500;

export interface DuckablePlayer extends AudioPlayer {
  isPlaying(): boolean;
  /** Lowers the volume and remembers the position. Does nothing when already ducked. */
  duck(): void;
  /** Returns to the last position that the runner heard or chose, then restores the volume. */
  endDucking(): Promise<void>;
}

interface Ducking {
  resumePositionS: number;
  lastPositionS: number;
  /** Set when the track reached its end while ducked. */
  needsRestart: boolean;
}

/** Wraps `player` so that whatever plays while it is ducked is played again afterwards. */
export function createDuckablePlayer(player: AudioPlayer): DuckablePlayer {
  const events = createEmitter<AudioPlayerEvent>();
  let ducking: Ducking | null = null;
  let isPlaying = false;
  let isLoaded = false;

  function resetDucking(positionS: number): void {
    ducking = { resumePositionS: positionS, lastPositionS: positionS, needsRestart: false };
  }

  player.subscribe((event) => {
    if (
      ducking &&
      event.type === 'finished' &&
      player.getPositionS() - ducking.resumePositionS >= MIN_REPLAY_S
    ) {
      ducking.needsRestart = true;
      return;
    }
    if (ducking && event.type === 'status') {
      const isSeek = Math.abs(event.positionS - ducking.lastPositionS) > MAX_PLAYBACK_STEP_S;
      if (isSeek) ducking.resumePositionS = event.positionS;
      ducking.lastPositionS = event.positionS;
    }
    isPlaying = event.type === 'status' && event.isPlaying;
    events.emit(
      ducking && event.type === 'status' ? { ...event, positionS: ducking.resumePositionS } : event,
    );
  });

  return {
    subscribe: events.subscribe,
    isPlaying: () => isPlaying,
    getPositionS: () => ducking?.resumePositionS ?? player.getPositionS(),
    play: () => player.play(),
    setRate: (rate) => player.setRate(rate),
    setVolume: (volume) => player.setVolume(volume),

    async load(track, startPositionS) {
      isLoaded = isPlaying = false;
      await player.load(track, startPositionS);
      isLoaded = true;
      if (ducking) resetDucking(startPositionS);
    },

    unload() {
      isLoaded = isPlaying = false;
      player.unload();
    },

    pause() {
      if (ducking) ducking.needsRestart = false;
      player.pause();
    },

    seekTo(positionS) {
      if (ducking) ducking.resumePositionS = ducking.lastPositionS = positionS;
      return player.seekTo(positionS);
    },

    duck() {
      if (!ducking) resetDucking(player.getPositionS());
      player.setVolume(DUCKED_VOLUME);
    },

    async endDucking() {
      try {
        const hasMoved = ducking?.resumePositionS !== player.getPositionS();
        if (ducking && isLoaded && hasMoved) {
          await withTimeout(player.seekTo(ducking.resumePositionS), SEEK_TIMEOUT_MS);
        }
        if (ducking?.needsRestart && isLoaded) await player.play();
      } finally {
        ducking = null;
        player.setVolume(1);
      }
    },
  };
}
