import { createPoints, TEST_ORIGIN, type Offset } from '@test/factories/geo';
import { importTestMap } from '@test/factories/maps';
import { createTestRoute } from '@test/factories/routes';
import { openTestServices } from '@test/openTestServices';

function createPath(
  name: string,
  offsets: Offset[] = [
    [0, 0],
    [0, 100],
  ],
) {
  return { points: createPoints(offsets), tags: { highway: 'path', name } };
}

async function openWithPaths(...paths: ReturnType<typeof createPath>[]) {
  const { services } = await openTestServices();
  await importTestMap(services, paths);
  return services;
}

describe('nameTurns', () => {
  /** The route runs north to [0, 300], east to [300, 300] and north to [300, 600]. */
  async function getTurnNames(...paths: ReturnType<typeof createPath>[]) {
    const { maps } = await openWithPaths(...paths);
    const { points, turns } = createTestRoute();
    return (await maps.nameTurns(points, turns)).map(({ pathName }) => pathName);
  }

  it('names the path that each turn leads onto', async () => {
    const names = await getTurnNames(
      createPath('Start Street', [
        [0, 0],
        [0, 600],
      ]),
      createPath('River Path', [
        [600, 306],
        [0, 306],
      ]),
      createPath('Hill Track', [
        [300, 0],
        [300, 900],
      ]),
    );

    expect(names).toEqual(['River Path', 'Hill Track', null]);
  });

  it('does not repeat the name at a bend of the same path', async () => {
    const names = await getTurnNames(
      createPath('River Path', [
        [0, 300],
        [300, 300],
        [300, 600],
      ]),
    );

    expect(names).toEqual(['River Path', null, null]);
  });

  it.each<[string, Offset[]]>([
    [
      'crosses the route',
      [
        [25, 200],
        [25, 400],
      ],
    ],
    [
      'runs 30 m beside the route',
      [
        [0, 330],
        [200, 330],
      ],
    ],
  ])('ignores a path that %s', async (_, offsets) => {
    expect(await getTurnNames(createPath('Other Path', offsets))).toEqual([null, null, null]);
  });
});

describe('searchPaths', () => {
  it.each(['ANGG', 'ridge', 'änggården ridge-t'])('finds "Änggården Ridge Trail" by "%s"', async (query) => {
    const { maps } = await openWithPaths(createPath('Änggården Ridge Trail'), createPath('Bridge Lane'));

    const results = await maps.searchPaths(query, null, 5);

    expect(results).toMatchObject([{ name: 'Änggården Ridge Trail', mapName: 'Testville' }]);
  });

  it.each(['', ' - ', '%', "_' OR 1=1"])('finds nothing for "%s"', async (query) => {
    const { maps } = await openWithPaths(createPath('River Path'));

    expect(await maps.searchPaths(query, null, 5)).toEqual([]);
  });

  it('ranks matches of the first word first, and nearer ones among them', async () => {
    const { maps } = await openWithPaths(
      createPath('Old River Lane'),
      createPath('River Path', [
        [0, 9000],
        [0, 9100],
      ]),
      createPath('River Walk', [
        [0, 500],
        [0, 600],
      ]),
    );

    const results = await maps.searchPaths('river', TEST_ORIGIN, 5);

    expect(results.map(({ name }) => name)).toEqual(['River Walk', 'River Path', 'Old River Lane']);
  });

  it('lists a path once when two maps have it', async () => {
    const services = await openWithPaths(createPath('River Path'));
    await importTestMap(services, [createPath('River Path')], 'overlap.osm.pbf');

    expect(await services.maps.searchPaths('river', null, 5)).toHaveLength(1);
  });
});
