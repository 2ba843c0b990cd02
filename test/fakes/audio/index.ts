import type { AudioAdapters, CueAudioSession } from '@/ports/audio';
import { FakeAudioPlayer } from './audioPlayer';
import { FakeSpeech } from './speech';

class FakeCueAudioSession implements CueAudioSession {
  isActive = false;

  async activate() {
    this.isActive = true;
  }

  async deactivate() {
    this.isActive = false;
  }
}

export function createAudioFakes() {
  return {
    speech: new FakeSpeech(),
    cueAudioSession: new FakeCueAudioSession(),
    audioPlayer: new FakeAudioPlayer(),
  } satisfies AudioAdapters;
}
