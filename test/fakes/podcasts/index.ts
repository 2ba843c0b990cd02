import type { PodcastAdapters } from '@/ports/podcasts';
import type { CoreFakes } from '../core';
import { FakeFeedClient } from './feedClient';
import { FakeFileDownloader } from './fileDownloader';

export function createPodcastFakes({ fileStorage }: CoreFakes) {
  return {
    feedClient: new FakeFeedClient(),
    fileDownloader: new FakeFileDownloader(fileStorage),
  } satisfies PodcastAdapters;
}
