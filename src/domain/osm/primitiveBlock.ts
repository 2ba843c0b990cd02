/** Decodes the nodes and the highways of one PrimitiveBlock message. */
import { PbfReader } from 'pbf';
import { CorruptExtractError } from './errors';
import { assertWithinLimit } from './limits';
import type { NodeList } from './nodeIndex';
import type { OsmTags } from './wayTags';

const BLOCK_FIELD = { stringTable: 1, group: 2, granularity: 17, latOffset: 19, lonOffset: 20 };
const GROUP_FIELD = { node: 1, denseNodes: 2, way: 3 };
const NODE_FIELD = { id: 1, lat: 8, lon: 9 };
const WAY_FIELD = { keys: 2, values: 3, nodeIds: 8 };

const NANODEGREES_PER_E7 = 100;
/** Checking the length of a list after every value would slow the import. */
const VALUES_PER_LIMIT_CHECK = 4096;

export interface BlockVisitor {
  visitNodes(nodes: NodeList): void;
  /** Called for each way with a `highway` tag. */
  visitHighway(tags: OsmTags, nodeIds: number[]): void;
}

interface Block {
  strings: string[];
  groups: Uint8Array[];
  /** The unit and the origin of the block's coordinates, in nanodegrees. */
  granularity: number;
  latOffset: number;
  lonOffset: number;
}

/** Reads a length-delimited field. `PbfReader` itself accepts a length that passes the end of its buffer. */
function readDelimited(reader: PbfReader): Uint8Array {
  const bytes = reader.readBytes();
  if (reader.pos > reader.length) throw new CorruptExtractError();
  return bytes;
}

function readFieldEnd(reader: PbfReader): number {
  const end = reader.readPackedEnd();
  if (end > reader.length) throw new CorruptExtractError();
  return end;
}

/** Appends delta-coded values to `values`. The single value of a plain Node decodes as a delta from 0. */
function readDeltas(reader: PbfReader, values: number[]): void {
  const end = readFieldEnd(reader);
  let value = 0;
  while (reader.pos < end) {
    value += reader.readSVarint();
    const valueCount = values.push(value);
    if (valueCount % VALUES_PER_LIMIT_CHECK === 0) assertWithinLimit('listEntries', valueCount);
  }
}

function readStringIndexes(reader: PbfReader, strings: string[]): string[] {
  const end = readFieldEnd(reader);
  assertWithinLimit('listEntries', end - reader.pos);
  const values: string[] = [];
  while (reader.pos < end) values.push(strings[reader.readVarint()]);
  return values;
}

function decodeStringTable(bytes: Uint8Array): string[] {
  const reader = new PbfReader(bytes);
  const strings: string[] = [];
  while (reader.nextField()) {
    strings.push(reader.readString());
    assertWithinLimit('listEntries', strings.length);
  }
  return strings;
}

function decodeBlock(bytes: Uint8Array): Block {
  const reader = new PbfReader(bytes);
  const block: Block = { strings: [], groups: [], granularity: 100, latOffset: 0, lonOffset: 0 };
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === BLOCK_FIELD.stringTable) block.strings = decodeStringTable(readDelimited(reader));
    else if (field === BLOCK_FIELD.group) block.groups.push(readDelimited(reader));
    else if (field === BLOCK_FIELD.granularity) block.granularity = reader.readVarint();
    else if (field === BLOCK_FIELD.latOffset) block.latOffset = reader.readVarint(true);
    else if (field === BLOCK_FIELD.lonOffset) block.lonOffset = reader.readVarint(true);
    assertWithinLimit('groupsPerBlock', block.groups.length);
  }
  return block;
}

/** Node and DenseNodes messages number their fields alike. */
function readNodes(reader: PbfReader, nodes: NodeList): void {
  const end = readFieldEnd(reader);
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === NODE_FIELD.id) readDeltas(reader, nodes.ids);
    else if (field === NODE_FIELD.lat) readDeltas(reader, nodes.latitudesE7);
    else if (field === NODE_FIELD.lon) readDeltas(reader, nodes.longitudesE7);
  }
  const nodeCount = nodes.ids.length;
  if (nodes.latitudesE7.length !== nodeCount || nodes.longitudesE7.length !== nodeCount) {
    throw new CorruptExtractError();
  }
}

function readWay(reader: PbfReader, strings: string[], visitor: BlockVisitor): void {
  const end = readFieldEnd(reader);
  let keys: string[] = [];
  let values: string[] = [];
  const nodeIds: number[] = [];
  for (let field = reader.nextField(end); field; field = reader.nextField(end)) {
    if (field === WAY_FIELD.keys) {
      keys = readStringIndexes(reader, strings);
      // Most ways are buildings, whose remaining fields need no decoding.
      if (!keys.includes('highway')) reader.pos = end;
    } else if (field === WAY_FIELD.values) values = readStringIndexes(reader, strings);
    else if (field === WAY_FIELD.nodeIds) readDeltas(reader, nodeIds);
  }
  if (keys.includes('highway')) visitor.visitHighway({ get: (key) => values[keys.indexOf(key)] }, nodeIds);
}

function convertToE7(values: number[], granularity: number, offset: number): number[] {
  if (granularity === NANODEGREES_PER_E7 && offset === 0) return values;
  return values.map((value) => Math.round((offset + value * granularity) / NANODEGREES_PER_E7));
}

export function visitPrimitiveBlock(bytes: Uint8Array, visitor: BlockVisitor): void {
  const { strings, groups, granularity, latOffset, lonOffset } = decodeBlock(bytes);
  for (const group of groups) {
    const reader = new PbfReader(group);
    const nodes: NodeList = { ids: [], latitudesE7: [], longitudesE7: [] };
    for (let field = reader.nextField(); field; field = reader.nextField()) {
      if (field === GROUP_FIELD.way) readWay(reader, strings, visitor);
      else if (field === GROUP_FIELD.node || field === GROUP_FIELD.denseNodes) readNodes(reader, nodes);
    }
    visitor.visitNodes({
      ids: nodes.ids,
      latitudesE7: convertToE7(nodes.latitudesE7, granularity, latOffset),
      longitudesE7: convertToE7(nodes.longitudesE7, granularity, lonOffset),
    });
  }
}
