import type { AudioAdapters } from '@/ports/audio';

export function createAudioAdapters(): AudioAdapters {
  return {} as AudioAdapters;
}
