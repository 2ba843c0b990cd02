import type { MapAdapters } from '@/ports/maps';

export function createMapAdapters(): MapAdapters {
  return {};
}
