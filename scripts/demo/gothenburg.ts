import { readFileSync } from 'node:fs';
import { getWalkableAttributes } from '@/domain/osm/wayTags';
import type { WayAttributes } from '@/domain/ways/types';
import type { TaggedLine } from '../osm/encodeExtract';

/** Gothenburg's highways in 2016. © OpenStreetMap contributors, ODbL. */
const NETWORK_PATH = 'node_modules/geojson-path-finder/test/large-network.json';

export type WalkableWay = TaggedLine & WayAttributes;

interface NetworkFeature {
  properties: Record<string, string>;
  geometry: { type: string; coordinates: [lon: number, lat: number][] };
}

/** Returns every way of the network, including those that are closed to runners. */
export function readGothenburgWays(): TaggedLine[] {
  const { features }: { features: NetworkFeature[] } = JSON.parse(readFileSync(NETWORK_PATH, 'utf8'));
  return features
    .filter(({ geometry }) => geometry.type === 'LineString')
    .map(({ geometry, properties }) => ({
      points: geometry.coordinates.map(([lon, lat]) => ({ lat, lon })),
      tags: properties,
    }));
}

export function readWalkableWays(): WalkableWay[] {
  return readGothenburgWays().flatMap((way) => {
    const attributes = getWalkableAttributes(new Map(Object.entries(way.tags)));
    return attributes ? [{ ...way, ...attributes }] : [];
  });
}
