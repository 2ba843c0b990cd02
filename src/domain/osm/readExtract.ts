import { MapBuilder } from '../ways/mapBuilder';
import { decodeOrThrow, readDataBlock, readFileHeader, type ExtractSource } from './fileBlocks';
import { assertWithinLimit } from './limits';
import { NodeIndex } from './nodeIndex';
import { visitPrimitiveBlock, type BlockVisitor } from './primitiveBlock';
import { getWalkableAttributes } from './wayTags';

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
  const visitor: BlockVisitor = {
    visitNodes: (nodes) => nodeIndex.addNodes(nodes),
    visitHighway(tags, nodeIds) {
      const attributes = getWalkableAttributes(tags);
      if (!attributes) return;
      assertWithinLimit('nodesPerWay', nodeIds.length);
      builder.addWay(attributes, nodeIndex.resolveWay(nodeIds));
      assertWithinLimit('wayPoints', builder.pointCount);
      assertWithinLimit('cells', builder.cellCount);
      assertWithinLimit('pathNames', builder.pathNameCount);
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
