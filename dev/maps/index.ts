import type { MapAdapters } from '@/ports/maps';
import type { DevFeature } from '../devFeature';

export const mapFeature: DevFeature<MapAdapters> = {
  // Google Maps has no browser build, so the preview is a build without a key.
  adapters: { mapView: null },
};
