import { Asset } from 'expo-asset';
import type { MapAdapters } from '@/ports/maps';
import type { Services } from '@/services';
import type { NewRoute } from '@/services/routes/routeLibrary';
import { createMapFile } from '@test/factories/mapFile';
import type { DevFeature } from '../devFeature';
import demoMapAssetId from './generated/gothenburg.osm.pbf';
import demoRoutes from './generated/routes.json';

async function seedDemoData({ maps, routes }: Services): Promise<void> {
  const response = await fetch(Asset.fromModule(demoMapAssetId).uri);
  await maps.importMap(createMapFile(new Uint8Array(await response.arrayBuffer()), 'gothenburg.osm.pbf'));
  // The list shows the newest route first.
  for (const route of [...demoRoutes].reverse()) await routes.createRoute(route as NewRoute);
}

export const mapFeature: DevFeature<MapAdapters> = {
  // Google Maps has no browser build, so the preview is a build without a key.
  adapters: { mapView: null },
  seedDemoData,
};
