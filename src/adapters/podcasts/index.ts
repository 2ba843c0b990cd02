import type { PodcastAdapters } from '@/ports/podcasts';
import { USER_AGENT } from '../shared/appIdentity';
import { createFeedClient } from './feedClient';
import { createFileDownloader } from './fileDownloader';

export function createPodcastAdapters(): PodcastAdapters {
  return { feedClient: createFeedClient(USER_AGENT), fileDownloader: createFileDownloader(USER_AGENT) };
}
