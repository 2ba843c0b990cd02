import { createPoints, TEST_ORIGIN, type Offset } from '@test/factories/geo';
import { importTestMap } from '@test/factories/maps';
import { createTestFrame } from '@test/factories/mapView';
import { openTestServices } from '@test/openTestServices';
import { getBounds } from '@/domain/geo/bounds';
import { offsetCoordinate } from '@/domain/geo/coordinate';
import { WAY_LAYERS } from '@/domain/map/wayDrawing';

async function openWithWays(ways: [highway: string, offsets: Offset[]][], origin = TEST_ORIGIN) {
  const { services } = await openTestServices();
  const lines = ways.map(([highway, offsets]) => ({
    points: createPoints(offsets, origin),
    tags: { highway },
  }));
  await importTestMap(services, lines);
  return services.maps;
}

const NEAR_OFFSETS: Offset[] = [
  [10, 10],
  [10, 138],
];

describe('loadWayCells', () => {
  it('loads only the cells around the bounds', async () => {
    const maps = await openWithWays([
      ['path', NEAR_OFFSETS],
      [
        'path',
        [
          [9000, 10],
          [9000, 90],
        ],
      ],
    ]);

    expect(await maps.loadWayCells(getBounds([TEST_ORIGIN]))).toHaveLength(1);
  });

  it('loads the cells on both sides of the antimeridian', async () => {
    const origin = { lat: -16.81, lon: 180 };
    const maps = await openWithWays(
      [
        [
          'path',
          [
            [-900, 0],
            [900, 0],
          ],
        ],
      ],
      origin,
    );

    const cells = await maps.loadWayCells(
      getBounds(
        createPoints(
          [
            [500, 0],
            [-500, 0],
          ],
          origin,
        ),
      ),
    );

    expect(cells).toHaveLength(2);
  });

  it('returns the same objects to concurrent loads', async () => {
    const maps = await openWithWays([['path', NEAR_OFFSETS]]);
    const bounds = getBounds([TEST_ORIGIN]);

    const [[firstCell], [secondCell]] = await Promise.all([
      maps.loadWayCells(bounds),
      maps.loadWayCells(bounds),
    ]);

    expect(firstCell).toBe(secondCell);
  });
});

describe('drawWays', () => {
  it('draws a way in quarter pixels from its first point', async () => {
    const maps = await openWithWays([['path', NEAR_OFFSETS]]);

    const [drawing] = await maps.drawWays(createTestFrame({ zoom: 16 }));

    expect(drawing).toMatchObject({ zoom: 18, paths: { path: 'M0 0L0 -401' } });
  });

  it.each([
    [14, ['path', 'service', 'minorRoad', 'majorRoad']],
    [13, ['path', 'minorRoad', 'majorRoad']],
    [12, ['minorRoad', 'majorRoad']],
    [10, ['majorRoad']],
    [7, []],
  ])('draws at zoom %d the layers %j', async (zoom, expectedLayers) => {
    const highways = ['path', 'service', 'residential', 'primary'];
    const maps = await openWithWays(highways.map((highway) => [highway, NEAR_OFFSETS]));

    const drawings = await maps.drawWays(createTestFrame({ zoom }));

    expect(WAY_LAYERS.filter((layer) => drawings.some(({ paths }) => paths[layer]))).toEqual(expectedLayers);
  });

  it('reuses the drawing of a cell that stays in view during a pan', async () => {
    const maps = await openWithWays([['path', NEAR_OFFSETS]]);
    const [before] = await maps.drawWays(createTestFrame({ zoom: 14 }));

    const [after] = await maps.drawWays(
      createTestFrame({ ...offsetCoordinate(TEST_ORIGIN, 600, 0), zoom: 14 }),
    );

    expect(after).toBe(before);
  });

  it('returns nothing for a cell whose ways are all out of a close view, so that the grid shows', async () => {
    const maps = await openWithWays([
      [
        'path',
        [
          [10, 1500],
          [10, 1600],
        ],
      ],
    ]);

    expect(await maps.drawWays(createTestFrame({ zoom: 16 }))).toEqual([]);
  });
});
