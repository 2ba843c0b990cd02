import type { MapFile } from '@/services/maps/mapImporter';

export function createMapFile(bytes: Uint8Array, name = 'testville.osm.pbf'): MapFile {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async ({ offset, length } = { offset: 0, length: bytes.length }) =>
      bytes.subarray(offset, offset + length),
    release: async () => {},
  };
}
