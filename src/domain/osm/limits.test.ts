import { createMapFile } from '@test/factories/mapFile';
import {
  encodeFileBlock,
  encodeHeaderBlock,
  encodeMessage,
  encodeNodeBlock,
  encodeWayBlock,
} from '../../../scripts/osm/encodeExtract';
import { MapBuilder } from '../ways/mapBuilder';
import { WAY_CLASS } from '../ways/types';
import { OversizedExtractError } from './errors';
import { readExtract } from './readExtract';

function encodeField(fieldNumber: number, content: Uint8Array = new Uint8Array()) {
  return encodeMessage((writer) => writer.writeBytesField(fieldNumber, content));
}

function repeatBytes(bytes: Uint8Array, count: number) {
  return Buffer.alloc(bytes.length * count, bytes);
}

const encodeGroup = (content?: Uint8Array) => encodeField(2, content);
const encodeData = (block: Uint8Array) => encodeFileBlock('OSMData', block);

function encodeSparseNodes(nodeCount: number) {
  const zeros = Array<number>(nodeCount).fill(0);
  return encodeNodeBlock({
    ids: zeros.map((_, index) => index * 2 ** 32),
    latitudesE7: zeros,
    longitudesE7: zeros,
  });
}

it.each([
  [
    '5 million node ids in a block',
    () => encodeData(encodeGroup(encodeField(2, encodeField(1, new Uint8Array(5e6))))),
  ],
  ['5 million strings in a block', () => encodeData(encodeField(1, repeatBytes(encodeField(1), 5e6)))],
  ['20,000 groups in a block', () => encodeData(repeatBytes(encodeGroup(), 20_000))],
  ['node ids too sparse to share a page', () => encodeSparseNodes(100_001)],
  [
    'a way of 2,001 nodes',
    () => encodeWayBlock([{ id: 1, nodeIds: Array(2001).fill(1), tags: { highway: 'path' } }]),
  ],
])('refuses a small file that expands to %s', async (_content, encodeBlock) => {
  const file = createMapFile(Buffer.concat([encodeHeaderBlock(), encodeBlock()]));

  await expect(readExtract(file, () => {})).rejects.toThrow(OversizedExtractError);
});

it('counts the points that subdividing a long segment adds', () => {
  const builder = new MapBuilder();

  builder.addWay({ wayClass: WAY_CLASS.path, name: null }, [
    { latitudesE7: [0, 190_000], longitudesE7: [0, 0] },
  ]);

  expect(builder.pointCount).toBe(11);
});
