import type { CoreServices, Lifecycle } from '../core';
import type { PodcastServices } from '../podcasts';

export interface CueSpeaker {
  /**
   * Speaks `text` over the podcast or other apps' audio, interrupting a cue in progress. It resolves when
   * the cue has ended, also after a speech error or timeout, and never rejects.
   */
  speakCue(text: string): Promise<void>;
  stopCue(): Promise<void>;
}

export interface AudioServices extends Lifecycle {
  cues: CueSpeaker;
}

export function createAudioServices(
  core: CoreServices,
  _features: { podcasts: PodcastServices },
): AudioServices {
  const { speech } = core.adapters;
  return {
    cues: { speakCue: (text) => speech.speak(text).catch(() => undefined), stopCue: () => speech.stop() },
    async start() {},
    async stop() {},
  };
}
