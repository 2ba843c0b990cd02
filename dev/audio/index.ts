import { createAudioAdapters } from '@/adapters/audio';
import type { AudioAdapters, Speech } from '@/ports/audio';
import type { DevFeature } from '../devFeature';
import { appendLog } from '../panel/logStore';

const adapters = createAudioAdapters();

const loggedSpeech: Speech = {
  async speak(text) {
    appendLog('spokenCues', text);
    // A browser without voices, such as headless Chromium, reports an error for every utterance.
    await adapters.speech.speak(text).catch(() => undefined);
  },
  stop: () => adapters.speech.stop(),
};

export const audioFeature: DevFeature<AudioAdapters> = { adapters: { ...adapters, speech: loggedSpeech } };
