import type { AudioAdapters } from '@/ports/audio';
import { logError } from '@/utils/errors';
import { createCueAudioSession, createSilentLoop, setInterruptionMode } from './audioSession';
import { createPodcastPlayer } from './podcastPlayer';
import { speech } from './speech';

export function createAudioAdapters(): AudioAdapters {
  // Setting the mode does not activate the session, so other apps keep playing.
  setInterruptionMode('doNotMix').catch((error) => logError('setInterruptionMode', error));
  const silentLoop = createSilentLoop();
  return {
    speech,
    cueAudioSession: createCueAudioSession(silentLoop),
    audioPlayer: createPodcastPlayer(silentLoop),
  };
}
