import type { CoreAdapters } from '@/ports/core';
import type { PodcastAdapters } from '@/ports/podcasts';
import { createFeedClient } from './feedClient';
import { createFileDownloader } from './fileDownloader';

export function createPodcastAdapters({ system }: CoreAdapters): PodcastAdapters {
  // Some hosts refuse the default user agents of HTTP libraries.
  const userAgent = `Farstride/${system.appVersion}`;
  return { feedClient: createFeedClient(userAgent), fileDownloader: createFileDownloader(userAgent) };
}
