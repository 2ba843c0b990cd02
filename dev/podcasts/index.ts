import type { PodcastAdapters } from '@/ports/podcasts';
import type { DevFeature } from '../devFeature';

export const podcastFeature: DevFeature<PodcastAdapters> = { adapters: {} };
