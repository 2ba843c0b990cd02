import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

type SessionUser = 'cue' | 'track_change';

/** Lock-screen controls need `doNotMix`. */
type InterruptionMode = 'doNotMix' | 'duckOthers';

/**
 * expo-audio activates the iOS session, and takes Android's audio focus, only for a player. Speech and the
 * gap between two tracks have none, so a silent clip loops from `acquire` until the last `release`.
 */
export interface AudioSession {
  acquire(user: SessionUser): void;
  release(user: SessionUser): void;
  isAcquiredBy(user: SessionUser): boolean;
  setMode(mode: InterruptionMode): Promise<void>;
}

function playSilence(): AudioPlayer {
  // Without `keepAudioSessionActive`, iOS deactivates the session while the clip is still loading.
  const player = createAudioPlayer(require('@assets/audio/silence.wav'), { keepAudioSessionActive: true });
  player.loop = true;
  player.play();
  return player;
}

export function createAudioSession(): AudioSession {
  const users = new Set<SessionUser>();
  let silentPlayer: AudioPlayer | undefined;
  let currentMode: InterruptionMode | undefined;

  return {
    isAcquiredBy: (user) => users.has(user),

    acquire(user) {
      users.add(user);
      silentPlayer ??= playSilence();
    },

    release(user) {
      users.delete(user);
      if (users.size > 0) return;
      // On Android, a paused player keeps a media session, which would receive the headset's Play button.
      silentPlayer?.release();
      silentPlayer = undefined;
    },

    async setMode(mode) {
      // On Android, each call also switches the speakerphone on, which can affect a phone call.
      if (mode === currentMode) return;
      currentMode = mode;
      try {
        // The native side does not merge modes, so every field is passed.
        await setAudioModeAsync({
          interruptionMode: mode,
          playsInSilentMode: true,
          shouldPlayInBackground: true,
        });
      } catch (error) {
        currentMode = undefined;
        throw error;
      }
    },
  };
}
