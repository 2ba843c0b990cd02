import { MapBuilder } from '../ways/mapBuilder';
import { OversizedExtractError } from './errors';
import { decodeOrThrow, readDataBlock, readFileHeader, type ExtractSource } from './fileBlocks';
import { NodeIndex } from './nodeIndex';
import { visitPrimitiveBlock, type BlockVisitor } from './primitiveBlock';
import { getWalkableAttributes } from './wayTags';

/** Bounds the memory of a file that compresses far better than real extracts. */
const MAX_WAY_POINT_COUNT = 10_000_000;

/**
 * Reads the walkable ways of an `.osm.pbf` file, one block at a time. `onProgress` receives the fraction
 * read after each block, and can end the reading by throwing.
 */
export async function readExtract(
  source: ExtractSource,
  onProgress: (fraction: number) => void,
): Promise<MapBuilder> {
  const nodeIndex = new NodeIndex();
  const builder = new MapBuilder();
  let wayPointCount = 0;
  const visitor: BlockVisitor = {
    visitNodes: (nodes) => nodeIndex.addNodes(nodes),
    visitHighway(tags, nodeIds) {
      const attributes = getWalkableAttributes(tags);
      if (!attributes) return;
      wayPointCount += nodeIds.length;
      if (wayPointCount > MAX_WAY_POINT_COUNT) throw new OversizedExtractError();
      builder.addWay(attributes, nodeIndex.resolveWay(nodeIds));
    },
  };

  let offset = await readFileHeader(source);
  while (offset < source.sizeBytes) {
    const { bytes, nextOffset } = await readDataBlock(source, offset);
    decodeOrThrow(() => visitPrimitiveBlock(bytes, visitor));
    offset = nextOffset;
    onProgress(offset / source.sizeBytes);
  }
  return builder;
}
