import type { CoreServices, Lifecycle } from '../core';

export interface PodcastServices extends Lifecycle {}

export function createPodcastServices(
  core: CoreServices,
  features: { isRunInProgress: () => boolean },
): PodcastServices {
  return { async start() {}, async stop() {} };
}
