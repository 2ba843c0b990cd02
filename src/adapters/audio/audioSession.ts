import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { CueAudioSession } from '@/ports/audio';
import { logError } from '@/utils/errors';

/** iOS deactivates the session 100 ms after the last player pauses. */
const DEACTIVATION_DELAY_MS = 300;

type SessionUser = 'cue' | 'track_change';

/**
 * expo-audio keeps the session active, and holds Android's audio focus, only while a player plays.
 * Speech is not a player, so a silent clip loops for as long as the session is needed.
 */
export interface SilentLoop {
  start(user: SessionUser): void;
  stop(user: SessionUser): void;
}

export function createSilentLoop(): SilentLoop {
  const users = new Set<SessionUser>();
  let player: AudioPlayer | undefined;
  return {
    start(user) {
      users.add(user);
      player ??= createAudioPlayer(require('@assets/audio/silence.wav'), { updateInterval: 60_000 });
      player.loop = true;
      player.play();
    },
    stop(user) {
      if (users.delete(user) && users.size === 0) player?.pause();
    },
  };
}

/** Lock-screen controls need `doNotMix`. The native side does not merge modes, so every field is passed. */
export function setInterruptionMode(interruptionMode: 'doNotMix' | 'duckOthers'): Promise<void> {
  return setAudioModeAsync({ interruptionMode, playsInSilentMode: true, shouldPlayInBackground: true });
}

export function createCueAudioSession(silentLoop: SilentLoop): CueAudioSession {
  let restoreTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    async activate() {
      clearTimeout(restoreTimer);
      await setInterruptionMode('duckOthers');
      silentLoop.start('cue');
    },
    async deactivate() {
      silentLoop.stop('cue');
      // A paused podcast needs `doNotMix` again, but setting it on an active session would stop other apps.
      restoreTimer = setTimeout(() => {
        setInterruptionMode('doNotMix').catch((error) => logError('setInterruptionMode', error));
      }, DEACTIVATION_DELAY_MS);
    },
  };
}
