import fc from 'fast-check';
import { createPoints, TEST_ORIGIN } from '@test/factories/geo';
import { createWayCells } from '@test/factories/maps';
import { calculateSum } from '@/utils/math';
import { getLineLengthM } from '../geo/line';
import { decodeCellGeometry, encodeCellGeometry } from './cellEncoding';
import { OutlineBuilder } from './outlineBuilder';
import type { WayCell } from './types';
import { getWayCoordinate } from './wayPoints';

function listWays(cells: WayCell[]) {
  return cells.flatMap((cell) =>
    cell.wayNames.map((_, wayIndex) => {
      const [start, end] = cell.wayStarts.subarray(wayIndex);
      return Array.from({ length: end - start }, (__, index) => getWayCoordinate(cell, start + index));
    }),
  );
}

describe('map cells', () => {
  it('share a point where a way crosses their border', () => {
    const points = createPoints([
      [10, -100],
      [10, -50],
      [10, 50],
      [10, 100],
    ]);

    const [southWay, northWay] = listWays(createWayCells([{ points }]));

    expect([southWay.length, northWay.length]).toEqual([3, 2]);
    expect(southWay[2]).toEqual(northWay[0]);
  });

  it('each get a part of a segment that crosses several of them', () => {
    expect(
      createWayCells([
        {
          points: createPoints([
            [10, 100],
            [10, 8000],
          ]),
        },
      ]),
    ).toHaveLength(4);
  });

  it.each([TEST_ORIGIN, { lat: 0, lon: 0 }, { lat: -16.8, lon: 180 }])(
    'hold each segment once around %j',
    (origin) => {
      const offsetM = fc.integer({ min: -4000, max: 4000 });

      fc.assert(
        fc.property(fc.array(fc.tuple(offsetM, offsetM), { minLength: 2 }), (offsets) => {
          const points = createPoints(offsets, origin);

          const ways = listWays(createWayCells([{ points }]));

          expect(calculateSum(ways.map(getLineLengthM))).toBeCloseTo(getLineLengthM(points), 0);
        }),
        { seed: 1 },
      );
    },
  );

  it('decode from unaligned bytes', () => {
    const [{ wayNames, ...geometry }] = createWayCells([
      {
        points: createPoints([
          [10, 10],
          [-5, 90],
        ]),
      },
    ]);
    const unalignedBytes = Uint8Array.of(0, ...encodeCellGeometry(geometry)).subarray(1);

    expect(decodeCellGeometry(unalignedBytes)).toEqual(geometry);
  });
});

describe('OutlineBuilder', () => {
  it.each([TEST_ORIGIN, { lat: -16.8, lon: 180 }])(
    'returns the ring around the outer points near %j',
    (origin) => {
      const builder = new OutlineBuilder();
      const points = createPoints(
        [
          [0, 0],
          [-500, -500],
          [500, 500],
          [100, 200],
          [500, -500],
          [-500, 500],
        ],
        origin,
      );

      points.forEach((point) => builder.addPoint(point));

      expect(getLineLengthM(builder.getOutline())).toBeCloseTo(4000, 0);
    },
  );
});
