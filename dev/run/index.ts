import type { RunAdapters } from '@/ports/run';
import type { DevFeature } from '../devFeature';

export const runFeature: DevFeature<RunAdapters> = { adapters: {} as RunAdapters };
