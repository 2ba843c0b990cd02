import type { PlannerAdapters } from '@/ports/planner';
import type { DevFeature } from '../devFeature';

export const plannerFeature: DevFeature<PlannerAdapters> = { adapters: {} };
