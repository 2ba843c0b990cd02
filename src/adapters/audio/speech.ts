import * as ExpoSpeech from 'expo-speech';
import type { Speech } from '@/ports/audio';

export const speech: Speech = {
  speak: (text) =>
    new Promise((resolve, reject) => {
      // Android reads `language` as a bare subtag and falls back to the phone's locale for "en-GB".
      ExpoSpeech.speak(text, { language: 'en', onDone: resolve, onStopped: resolve, onError: reject });
    }),
  stop: () => ExpoSpeech.stop(),
};
