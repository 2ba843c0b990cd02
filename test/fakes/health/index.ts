import type { HealthAdapters } from '@/ports/health';
import { FakeHealthSource } from './healthSource';
import { FakeHeartRateSensor } from './heartRateSensor';
import { FakeWatchLink } from './watchLink';

export function createHealthFakes() {
  return {
    healthSource: new FakeHealthSource(),
    heartRateSensor: new FakeHeartRateSensor(),
    watchLink: new FakeWatchLink(),
  } satisfies HealthAdapters;
}
