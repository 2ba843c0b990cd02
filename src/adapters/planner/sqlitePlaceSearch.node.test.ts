import { readFileSync } from 'node:fs';
import { createPlaceFinder } from '@/services/planner/placeFinder';
import { TEST_ORIGIN } from '@test/factories/geo';
import { FakeSqlConnection } from '@test/fakes/core/sqlConnection';
import { PLACE_INDEX_PATH } from '../../../scripts/places/buildPlaceIndex';
import { TRAILS } from '../../../scripts/places/trails';
import { createSqlitePlaceSearch } from './sqlitePlaceSearch';

const connection = new FakeSqlConnection();
connection.initialFile = readFileSync(PLACE_INDEX_PATH);

function searchBundledIndex(text: string, center = TEST_ORIGIN) {
  const placeSearch = createSqlitePlaceSearch(async () => connection);
  return createPlaceFinder(placeSearch, { searchPaths: async () => [] }).searchPlaces(text, center);
}

it.each([
  ['goteb', 'Gothenburg (Göteborg)', 'Västra Götaland, Sweden'],
  ['MÜNCHEN', 'Munich (München)', 'Bavaria, Germany'],
  ['london', 'London', 'England, United Kingdom'],
  ['paris, texas', 'Paris', 'Texas, United States'],
  ['janeiro', 'Rio de Janeiro', 'Rio de Janeiro, Brazil'],
  ['highland w', 'West Highland Way', 'Milngavie, Scotland, United Kingdom'],
])('answers "%s" with %s', async (text, name, area) => {
  const [firstPlace] = await searchBundledIndex(text);

  expect(firstPlace).toMatchObject({ name, area });
});

it('finds a nearby village among thousands of larger matches', async () => {
  const places = await searchBundledIndex('sa', { lat: 46.108, lon: 7.927 });

  expect(places.map(({ name }) => name)).toContain('Saas-Fee');
});

it('treats SQL in the text as text', async () => {
  expect(await searchBundledIndex(`zz' OR 1=1 --`)).toEqual([]);
});

it('holds every listed trail, of which there are at least 150', async () => {
  const rows = await connection.execute('SELECT name FROM places WHERE is_trail');

  expect(rows.flat().sort()).toEqual(TRAILS.map(([name]) => name).sort());
  expect(rows.length).toBeGreaterThanOrEqual(150);
});

it('opens the index once, at the first search', async () => {
  const openIndex = jest.fn(async () => connection);
  const placeSearch = createSqlitePlaceSearch(openIndex);
  expect(openIndex).not.toHaveBeenCalled();

  await Promise.all(['os', 'osl'].map((term) => placeSearch.findPlaces(term, TEST_ORIGIN)));

  expect(openIndex).toHaveBeenCalledTimes(1);
});

it('opens the index again after a failure', async () => {
  const placeSearch = createSqlitePlaceSearch(
    jest.fn(async () => connection).mockRejectedValueOnce(new Error('disk full')),
  );
  await expect(placeSearch.findPlaces('oslo', TEST_ORIGIN)).rejects.toThrow('disk full');

  const places = await placeSearch.findPlaces('oslo', TEST_ORIGIN);

  expect(places.map(({ name }) => name)).toContain('Oslo');
});
