import type { CoreAdapters } from '@/ports/core';
import type { Notifications } from '@/ports/notifications';
import type { HealthAdapters } from '@/ports/health';

export function createHealthAdapters(core: CoreAdapters, notifications: Notifications): HealthAdapters {
  return {} as HealthAdapters;
}
