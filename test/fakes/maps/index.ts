import type { MapAdapters } from '@/ports/maps';

export function createMapFakes() {
  return {} satisfies MapAdapters;
}
