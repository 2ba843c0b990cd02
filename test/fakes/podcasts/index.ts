import type { PodcastAdapters } from '@/ports/podcasts';
import type { CoreFakes } from '../core';

export function createPodcastFakes(core: CoreFakes) {
  return {} satisfies PodcastAdapters;
}
