import type { Coordinate } from '@/domain/geo/coordinate';
import type { Place } from '@/domain/places/types';

export interface Town extends Coordinate {
  name: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** Empty when unknown. */
  region: string;
  population: number;
}

/** A name attached to a GeoNames town. `region` is required where the country has several such towns. */
export type TownLabel = readonly [label: string, townName: string, countryCode: string, region?: string];

const COUNTRY_NAMES = new Intl.DisplayNames('en-GB', { type: 'region' });

function findTown(towns: readonly Town[], [label, townName, countryCode, region]: TownLabel): Town {
  const matches = towns.filter(
    (town) =>
      town.name === townName && town.countryCode === countryCode && (!region || town.region === region),
  );
  if (matches.length !== 1) {
    throw new Error(
      `"${label}" needs one town named "${townName}" in ${countryCode}, found ${matches.length}`,
    );
  }
  return matches[0];
}

function formatArea({ region, countryCode }: Town, townName = ''): string {
  const parts = [townName, region, COUNTRY_NAMES.of(countryCode)].filter(Boolean);
  return [...new Set(parts)].join(', ');
}

/** Throws when the town of a trail or a second name is missing or ambiguous. */
export function createPlaces(
  towns: readonly Town[],
  trails: readonly TownLabel[],
  secondNames: readonly TownLabel[],
): Place[] {
  const secondNamesByTown = new Map(secondNames.map((entry) => [findTown(towns, entry), entry[0]]));
  const townPlaces = towns.map((town): Place => {
    const secondName = secondNamesByTown.get(town);
    const name = secondName ? `${town.name} (${secondName})` : town.name;
    return {
      kind: 'town',
      name,
      area: formatArea(town),
      population: town.population,
      lat: town.lat,
      lon: town.lon,
    };
  });
  const trailPlaces = trails.map((trail): Place => {
    const town = findTown(towns, trail);
    const area = formatArea(town, town.name);
    return { kind: 'trail', name: trail[0], area, population: 0, lat: town.lat, lon: town.lon };
  });
  return [...townPlaces, ...trailPlaces];
}
