import type { PodcastAdapters } from '@/ports/podcasts';
import type { DevFeature } from '../devFeature';
import { PodcastControls } from './PodcastControls';
import { simulatedFeedClient, simulatedFileDownloader } from './podcastHost';
import { seedPodcasts } from './seedPodcasts';

export const podcastFeature: DevFeature<PodcastAdapters> = {
  adapters: { feedClient: simulatedFeedClient, fileDownloader: simulatedFileDownloader },
  Controls: PodcastControls,
  seedDemoData: seedPodcasts,
};
