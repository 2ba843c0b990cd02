import type { HealthAdapters } from '@/ports/health';
import type { DevFeature } from '../devFeature';

export const healthFeature: DevFeature<HealthAdapters> = { adapters: {} };
