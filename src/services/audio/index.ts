import type { CoreServices, Lifecycle } from '../core';
import type { PodcastServices } from '../podcasts';
import { createCueSpeaker, type CueSpeaker } from './cueSpeaker';
import { createDuckablePlayer } from './duckablePlayer';

export type { CueSpeaker };

export interface AudioServices extends Lifecycle {
  cues: CueSpeaker;
}

export function createAudioServices(
  core: CoreServices,
  _features: { podcasts: PodcastServices },
): AudioServices {
  const cues = createCueSpeaker(core.adapters, createDuckablePlayer(core.adapters.audioPlayer));
  return { cues, async start() {}, stop: () => cues.stopCue() };
}
