import type { CueAudioSession } from '@/ports/audio';
import { logError } from '@/utils/errors';
import type { AudioSession } from './audioSession';

/** iOS deactivates the session 100 ms after its release. Before that, `doNotMix` would stop other apps. */
const MODE_RESTORE_DELAY_MS = 300;

export function createCueAudioSession(session: AudioSession, hasTrack: () => boolean): CueAudioSession {
  let restoreTimer: ReturnType<typeof setTimeout> | undefined;

  /** A paused podcast needs its mode back, because the lock screen can resume it at any time. */
  function restorePodcastMode(): void {
    if (hasTrack()) session.setMode('doNotMix').catch((error) => logError('restorePodcastMode', error));
  }

  return {
    async activate() {
      clearTimeout(restoreTimer);
      // Between two tracks there is no other app to duck, and a mixing session loses the lock screen.
      if (!session.isAcquiredBy('track_change')) await session.setMode('duckOthers');
      session.acquire('cue');
    },

    async deactivate() {
      session.release('cue');
      restoreTimer = setTimeout(restorePodcastMode, MODE_RESTORE_DELAY_MS);
    },
  };
}
