import { createAudioFakes } from '@test/fakes/audio';
import type { AudioAdapters } from '@/ports/audio';
import type { DevFeature } from '../devFeature';

export const audioFeature: DevFeature<AudioAdapters> = { adapters: createAudioFakes() };
