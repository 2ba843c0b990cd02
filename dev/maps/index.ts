import type { MapAdapters } from '@/ports/maps';
import type { DevFeature } from '../devFeature';

export const mapFeature: DevFeature<MapAdapters> = { adapters: {} };
