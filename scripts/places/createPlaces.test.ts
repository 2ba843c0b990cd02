import { createPlaces, type Town } from './createPlaces';

const TOWNS: Town[] = [
  { name: 'Auburn', countryCode: 'US', region: 'Alabama', population: 60_000, lat: 32.6, lon: -85.5 },
  { name: 'Auburn', countryCode: 'US', region: 'California', population: 14_000, lat: 38.9, lon: -121.1 },
  { name: 'Vienna', countryCode: 'AT', region: '', population: 1_700_000, lat: 48.2, lon: 16.4 },
];

it('locates a trail at its town', () => {
  const trail = createPlaces(TOWNS, [['Canyon Trail', 'Auburn', 'US', 'California']], []).at(-1);

  expect(trail).toMatchObject({
    kind: 'trail',
    area: 'Auburn, California, United States',
    lat: 38.9,
    lon: -121.1,
  });
});

it('fails when the town of a trail is missing', () => {
  expect(() => createPlaces(TOWNS, [['Lost Trail', 'Atlantis', 'US']], [])).toThrow(
    '"Atlantis" in US, found 0',
  );
});

it('fails when the town of a trail is ambiguous', () => {
  expect(() => createPlaces(TOWNS, [['Canyon Trail', 'Auburn', 'US']], [])).toThrow(
    '"Auburn" in US, found 2',
  );
});

it('appends a second name in brackets', () => {
  const town = createPlaces(TOWNS, [], [['Wien', 'Vienna', 'AT']]).at(-1);

  expect(town).toMatchObject({ name: 'Vienna (Wien)', area: 'Austria' });
});
