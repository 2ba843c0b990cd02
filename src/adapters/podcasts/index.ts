import type { CoreAdapters } from '@/ports/core';
import type { PodcastAdapters } from '@/ports/podcasts';

export function createPodcastAdapters(core: CoreAdapters): PodcastAdapters {
  return {};
}
