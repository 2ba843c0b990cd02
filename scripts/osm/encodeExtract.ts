/** Writes `.osm.pbf` files for the demo map, the tests and the benchmark. */
import { PbfWriter } from 'pbf';
import { deflateSync } from 'node:zlib';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { NodeList } from '@/domain/osm/nodeIndex';
import { convertToWayPoints } from '@/domain/ways/wayPoints';
import { splitIntoChunks } from '@/utils/array';

export const ENTITIES_PER_BLOCK = 8000;
/** Above 2³², like current OpenStreetMap ids. */
export const FIRST_NODE_ID = 10_000_000_000;

export interface TaggedLine {
  points: readonly Coordinate[];
  tags: Record<string, string>;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: Record<string, string>;
}

export function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function getDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (index === 0 ? 0 : values[index - 1]));
}

export function encodeFileBlock(type: 'OSMHeader' | 'OSMData', message: Uint8Array): Uint8Array {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, message.length);
    writer.writeBytesField(3, deflateSync(message));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const lengthPrefix = Buffer.alloc(4);
  lengthPrefix.writeUInt32BE(header.length);
  return Buffer.concat([lengthPrefix, header, blob]);
}

export function encodeHeaderBlock(features = ['OsmSchema-V0.6', 'DenseNodes']): Uint8Array {
  const header = encodeMessage((writer) =>
    features.forEach((feature) => writer.writeStringField(4, feature)),
  );
  return encodeFileBlock('OSMHeader', header);
}

function encodeDataBlock(strings: string[], group: Uint8Array): Uint8Array {
  const stringTable = encodeMessage((writer) => strings.forEach((text) => writer.writeStringField(1, text)));
  const block = encodeMessage((writer) => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, group);
  });
  return encodeFileBlock('OSMData', block);
}

export function encodeNodeBlock({ ids, latitudesE7, longitudesE7 }: NodeList): Uint8Array {
  const denseNodes = encodeMessage((writer) => {
    writer.writePackedSVarint(1, getDeltas(ids));
    writer.writePackedSVarint(8, getDeltas(latitudesE7));
    writer.writePackedSVarint(9, getDeltas(longitudesE7));
  });
  const group = encodeMessage((writer) => writer.writeBytesField(2, denseNodes));
  return encodeDataBlock([''], group);
}

export function encodeWayBlock(ways: readonly OsmWay[]): Uint8Array {
  const stringIndexes = new Map([['', 0]]);
  const getStringIndex = (text: string): number => {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  };
  const writeWay = ({ id, nodeIds, tags }: OsmWay, writer: PbfWriter): void => {
    writer.writeVarintField(1, id);
    writer.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
    writer.writePackedVarint(3, Object.values(tags).map(getStringIndex));
    writer.writePackedSVarint(8, getDeltas(nodeIds));
  };
  const group = encodeMessage((writer) => ways.forEach((way) => writer.writeMessage(3, writeWay, way)));
  return encodeDataBlock([...stringIndexes.keys()], group);
}

/** Encodes `lines` as ways that share a node wherever they have a point with equal coordinates. */
export function encodeExtract(lines: readonly TaggedLine[]): Uint8Array {
  const nodesByKey = new Map<string, Coordinate & { id: number }>();
  const getNodeId = ({ lat, lon }: Coordinate): number => {
    const node = nodesByKey.get(`${lat} ${lon}`) ?? { id: FIRST_NODE_ID + nodesByKey.size, lat, lon };
    nodesByKey.set(`${lat} ${lon}`, node);
    return node.id;
  };
  const ways = lines.map(({ points, tags }, index) => ({
    id: index + 1,
    nodeIds: points.map(getNodeId),
    tags,
  }));
  const nodeBlocks = splitIntoChunks([...nodesByKey.values()], ENTITIES_PER_BLOCK).map((nodes) =>
    encodeNodeBlock({ ids: nodes.map(({ id }) => id), ...convertToWayPoints(nodes) }),
  );
  const wayBlocks = splitIntoChunks(ways, ENTITIES_PER_BLOCK).map(encodeWayBlock);
  return Buffer.concat([encodeHeaderBlock(), ...nodeBlocks, ...wayBlocks]);
}
