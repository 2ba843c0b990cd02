import { Mutex } from 'async-mutex';
import type { AudioAdapters } from '@/ports/audio';
import { withTimeout } from '@/utils/async';
import { logError } from '@/utils/errors';
import type { DuckablePlayer } from './duckablePlayer';

/** iOS never reports a speech error, so a cue counts as ended after about twice its speaking time. */
const BASE_TIMEOUT_MS = 3000;
const TIMEOUT_PER_CHARACTER_MS = 130;

export interface CueSpeaker {
  /**
   * Speaks `text` over the podcast or other apps' audio, interrupting a cue in progress. It resolves when
   * the cue has ended, also after a speech error or timeout, and never rejects.
   */
  speakCue(text: string): Promise<void>;
  stopCue(): Promise<void>;
}

export function createCueSpeaker(
  { speech, cueAudioSession }: Pick<AudioAdapters, 'speech' | 'cueAudioSession'>,
  player: DuckablePlayer,
): CueSpeaker {
  const mutex = new Mutex();
  let currentCue = new AbortController();

  async function speakUntilAborted(text: string, signal: AbortSignal): Promise<void> {
    const aborted = new Promise((resolve) => signal.addEventListener('abort', resolve));
    const timeoutMs = BASE_TIMEOUT_MS + TIMEOUT_PER_CHARACTER_MS * text.length;
    try {
      await withTimeout(Promise.race([speech.speak(text), aborted]), timeoutMs);
    } finally {
      // The engine queues utterances, so an interrupted or stuck one must not delay the next cue.
      await speech.stop();
    }
  }

  async function playCue(text: string, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    // A playing podcast already holds the audio session.
    const needsSession = !player.isPlaying();
    try {
      player.duck();
      if (needsSession)
        await cueAudioSession.activate().catch((error) => logError('activateCueSession', error));
      if (!signal.aborted) await speakUntilAborted(text, signal);
    } finally {
      await Promise.all([player.endDucking(), needsSession && cueAudioSession.deactivate()]);
    }
  }

  return {
    speakCue(text) {
      currentCue.abort();
      currentCue = new AbortController();
      const { signal } = currentCue;
      return mutex.runExclusive(() => playCue(text, signal)).catch((error) => logError('speakCue', error));
    },

    stopCue() {
      currentCue.abort();
      return mutex.waitForUnlock();
    },
  };
}
