import fc from 'fast-check';
import { createPoints } from '@test/factories/geo';
import { createMapFile } from '@test/factories/mapFile';
import { UserFacingError } from '@/utils/errors';
import {
  encodeExtract,
  encodeFileBlock,
  encodeHeaderBlock,
  encodeMessage,
  encodeNodeBlock,
  encodeWayBlock,
} from '../../../scripts/osm/encodeExtract';
import { CorruptExtractError, InvalidExtractError, UnsupportedExtractError } from './errors';
import { readExtract } from './readExtract';

const PATH_EXTRACT = encodeExtract([
  {
    points: createPoints([
      [0, 0],
      [0, 100],
      [50, 150],
    ]),
    tags: { highway: 'path', name: 'Älvstigen 🌲' },
  },
]);

async function readCells(...blocks: Uint8Array[]) {
  const builder = await readExtract(createMapFile(Buffer.concat(blocks)), () => {});
  return [...builder.takeCells()].map(({ cell }) => cell);
}

/** The latitude of each node, in 1e-7 degrees, is its position in `ids`. */
function encodeNodes(ids: number[]) {
  return encodeNodeBlock({ ids, latitudesE7: ids.map((_, index) => index), longitudesE7: ids.map(() => 0) });
}

function encodePath(nodeIds: number[]) {
  return encodeWayBlock([{ id: 1, nodeIds, tags: { highway: 'path' } }]);
}

describe('readExtract', () => {
  it('reads a way with its name and exact coordinates', async () => {
    const [cell] = await readCells(PATH_EXTRACT);

    expect(cell.wayNames).toEqual(['Älvstigen 🌲']);
    expect([cell.latitudesE7[0], cell.longitudesE7[0]]).toEqual([576_800_000, 119_400_000]);
  });

  it('finds nodes across blocks and across id gaps above 32 bits', async () => {
    const nodeBlocks = [encodeNodes([5, 6, 2 ** 32 + 5]), encodeNodes([2 ** 34, 2 ** 34 + 1])];

    const [cell] = await readCells(
      encodeHeaderBlock(),
      ...nodeBlocks,
      encodePath([2 ** 32 + 5, 2 ** 34 + 1, 5, 6]),
    );

    expect([...cell.latitudesE7]).toEqual([2, 1, 0, 1]);
  });

  it('splits a way where a node is missing, without bridging the gap', async () => {
    const [cell] = await readCells(
      encodeHeaderBlock(),
      encodeNodes([1, 2, 4, 5, 7]),
      encodePath([1, 2, 3, 4, 5, 6, 7]),
    );

    expect([...cell.wayStarts]).toEqual([0, 2, 4]);
    expect([...cell.latitudesE7]).toEqual([0, 1, 2, 3]);
  });

  it('reads plain nodes with a granularity and an offset', async () => {
    const encodeNode = (id: number) =>
      encodeMessage((writer) => [1, 8, 9].forEach((field) => writer.writeSVarintField(field, id)));
    const group = encodeMessage((writer) =>
      [1, 2].forEach((id) => writer.writeBytesField(1, encodeNode(id))),
    );
    const block = encodeMessage((writer) => {
      writer.writeBytesField(2, group);
      writer.writeVarintField(17, 1000);
      writer.writeVarintField(19, 50_000);
    });

    const [cell] = await readCells(
      encodeHeaderBlock(),
      encodeFileBlock('OSMData', block),
      encodePath([1, 2]),
    );

    expect([...cell.latitudesE7, ...cell.longitudesE7]).toEqual([510, 520, 10, 20]);
  });

  it('reports its progress after each block', async () => {
    const fractions: number[] = [];

    await readExtract(createMapFile(PATH_EXTRACT), (fraction) => fractions.push(fraction));

    expect(fractions).toEqual([expect.closeTo(0.5, 0), 1]);
  });

  it.each([
    ['an empty file', ''],
    ['OSM XML', '<?xml version="1.0"?><osm version="0.6"></osm>'],
  ])('rejects %s as another format', async (_, content) => {
    await expect(readCells(Buffer.from(content))).rejects.toThrow(InvalidExtractError);
  });

  it('rejects a truncated file', async () => {
    await expect(readCells(PATH_EXTRACT.subarray(0, -10))).rejects.toThrow(CorruptExtractError);
  });

  it('rejects a field that claims to be longer than its block', async () => {
    const block = Uint8Array.of(0x12, 0xff, 0xff, 0xff, 0xff, 0x07, 0);

    await expect(readCells(encodeHeaderBlock(), encodeFileBlock('OSMData', block))).rejects.toThrow(
      CorruptExtractError,
    );
  });

  it('rejects a node beyond the pole', async () => {
    const nodes = encodeNodeBlock({ ids: [1], latitudesE7: [950_000_000], longitudesE7: [0] });

    await expect(readCells(encodeHeaderBlock(), nodes)).rejects.toThrow(CorruptExtractError);
  });

  it('rejects a history file', async () => {
    const header = encodeHeaderBlock(['OsmSchema-V0.6', 'HistoricalInformation']);

    await expect(readCells(header)).rejects.toThrow(UnsupportedExtractError);
  });

  it('rejects unsorted nodes instead of losing their ways', async () => {
    await expect(readCells(encodeHeaderBlock(), encodeNodes([2, 1]))).rejects.toThrow(
      UnsupportedExtractError,
    );
  });

  it('never returns altered data after a flipped bit', async () => {
    const expectedCells = await readCells(PATH_EXTRACT);

    await fc.assert(
      fc.asyncProperty(fc.nat(PATH_EXTRACT.length - 1), fc.nat(7), async (byteIndex, bitIndex) => {
        const bytes = Uint8Array.from(PATH_EXTRACT);
        bytes[byteIndex] ^= 1 << bitIndex;

        const result = await readCells(bytes).catch((error: unknown) => error);

        expect([expectedCells, 'rejected']).toContainEqual(
          result instanceof UserFacingError ? 'rejected' : result,
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
