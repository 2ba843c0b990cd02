import { TEST_ORIGIN } from '@test/factories/geo';
import { importTestMap } from '@test/factories/maps';
import { createPlace, parseLine } from '@test/factories/planner';
import { openTestServices } from '@test/openTestServices';

it('ranks the named paths of offline maps together with towns', async () => {
  const { services, fakes } = await openTestServices();
  fakes.placeSearch.places = [createPlace({ name: 'Riverton', lat: 0 }), createPlace({ name: 'Riverside' })];
  await importTestMap(services, [
    { points: parseLine('0,0 0,100'), tags: { highway: 'path', name: 'River Path' } },
  ]);

  const places = await services.planner.searchPlaces('RÍVER', TEST_ORIGIN);

  expect(places.map(({ name }) => name)).toEqual(['Riverside', 'River Path', 'Riverton']);
});

it('returns at most 20 results', async () => {
  const { services, fakes } = await openTestServices();
  fakes.placeSearch.places = Array.from({ length: 50 }, () => createPlace());

  expect(await services.planner.searchPlaces('test', TEST_ORIGIN)).toHaveLength(20);
});

it.each(['kings road', 'King’s Road', "King's Road, Testville"])(
  'finds the path "King\'s Road" by "%s"',
  async (text) => {
    const { services } = await openTestServices();
    await importTestMap(services, [
      { points: parseLine('0,0 0,100'), tags: { highway: 'path', name: "King's Road" } },
    ]);

    expect(await services.planner.searchPlaces(text, TEST_ORIGIN)).toMatchObject([{ name: "King's Road" }]);
  },
);
