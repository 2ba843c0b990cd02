import type { CoachAdapters } from '@/ports/coach';
import type { DevFeature } from '../devFeature';

export const coachFeature: DevFeature<CoachAdapters> = { adapters: {} };
