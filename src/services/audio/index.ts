import type { CoreServices, Lifecycle } from '../core';
import type { PodcastServices } from '../podcasts';
import { createCueSpeaker, type CueSpeaker } from './cueSpeaker';
import { createDuckablePlayer } from './duckablePlayer';
import { createPlayerService, type PlayerService } from './playerService';

export type { CueSpeaker };

export interface AudioServices extends Lifecycle {
  cues: CueSpeaker;
  player: PlayerService;
}

/** Cues and podcasts share one duckable player, which coordinates them. */
export function createAudioServices(
  core: CoreServices,
  { podcasts }: { podcasts: PodcastServices },
): AudioServices {
  const duckablePlayer = createDuckablePlayer(core.adapters.audioPlayer);
  const cues = createCueSpeaker(core.adapters, duckablePlayer);
  const player = createPlayerService(core, podcasts, duckablePlayer);
  return {
    cues,
    player,
    start: () => player.start(),
    async stop() {
      await cues.stopCue();
      await player.stop();
    },
  };
}
