import type { HealthAdapters } from '@/ports/health';

export function createHealthFakes() {
  return {} satisfies HealthAdapters;
}
