import type { AudioAdapters } from '@/ports/audio';
import { USER_AGENT } from '../shared/appIdentity';
import { createAudioSession } from './audioSession';
import { createCueAudioSession } from './cueAudioSession';
import { createPodcastPlayer } from './podcastPlayer';
import { speech } from './speech';

export function createAudioAdapters(): AudioAdapters {
  const session = createAudioSession();
  const audioPlayer = createPodcastPlayer(session, USER_AGENT);
  return { speech, audioPlayer, cueAudioSession: createCueAudioSession(session, audioPlayer.hasTrack) };
}
