import { TEST_ORIGIN } from '@test/factories/geo';
import { createPlace, createPoint } from '@test/factories/planner';
import { rankPlaces } from './rankPlaces';
import { parsePlaceQuery } from './searchTerms';
import type { Place } from './types';

const FAR_AWAY = createPoint(0, -2_000_000);

it.each<[string, string, Partial<Place>, Partial<Place>]>([
  ['an exact name above a longer one', 'york', { name: 'York' }, { name: 'Yorkton' }],
  ['a first word above a later one', 'yor', { name: 'Yorkton' }, { name: 'New York' }],
  ['an exact second name above a longer name', 'wien', { name: 'Vienna (Wien)' }, { name: 'Wienhausen' }],
  ['a city above a village', 'test', { population: 900_000 }, { population: 900 }],
  ['a nearby town above a distant, larger one', 'test', {}, { ...FAR_AWAY, population: 100_000 }],
  ['a well-known trail above a small town', 'test', { kind: 'trail', population: 0 }, {}],
  [
    'the named area above everything else',
    'test, tex',
    { ...FAR_AWAY, area: 'Texas, United States' },
    { population: 9_000_000 },
  ],
])('ranks %s', (_, text, betterValues, worseValues) => {
  const [better, worse] = [betterValues, worseValues].map(createPlace);

  expect(rankPlaces([worse, better], parsePlaceQuery(text)!, TEST_ORIGIN)).toEqual([better, worse]);
});
