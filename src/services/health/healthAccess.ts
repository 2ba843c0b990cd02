import type { HealthAccess } from '@/ports/health';

/** True when at least one data type can be read. */
export function isHealthConnected(access: HealthAccess): boolean {
  return access === 'granted' || access === 'partial';
}
