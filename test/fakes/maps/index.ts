import type { MapAdapters } from '@/ports/maps';
import { FakeMapView } from './mapView';

export function createMapFakes() {
  return { mapView: new FakeMapView() } satisfies MapAdapters;
}
