import type { CoreAdapters } from '@/ports/core';
import type { HealthAdapters } from '@/ports/health';
import type { Notifications } from '@/ports/notifications';
import { createHealthSource } from './healthSource';
import { createHeartRateSensor } from './heartRateSensor';
import { createWatchLink } from './watchLink';

export function createHealthAdapters(core: CoreAdapters, notifications: Notifications): HealthAdapters {
  return {
    healthSource: createHealthSource(core.appState),
    heartRateSensor: createHeartRateSensor(),
    watchLink: createWatchLink(core, notifications),
  };
}
