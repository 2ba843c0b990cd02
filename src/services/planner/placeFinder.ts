import type { Coordinate } from '@/domain/geo/coordinate';
import { rankPlaces } from '@/domain/places/rankPlaces';
import { parsePlaceQuery } from '@/domain/places/searchTerms';
import type { Place } from '@/domain/places/types';
import type { NamedPath } from '@/domain/ways/types';
import type { PlaceSearch } from '@/ports/planner';
import type { MapServices } from '../maps';

const MAX_RESULT_COUNT = 20;
/** A city map has hundreds of streets for a common word, which would crowd out every town. */
const MAX_PATH_COUNT = 10;

export interface PlaceFinder {
  /** Returns the best towns, trails and named paths for what the runner typed. */
  searchPlaces(text: string, center: Coordinate): Promise<Place[]>;
}

function convertPathToPlace({ name, mapName, lat, lon }: NamedPath): Place {
  return { kind: 'path', name, area: mapName, population: 0, lat, lon };
}

export function createPlaceFinder(
  placeSearch: PlaceSearch,
  maps: Pick<MapServices, 'searchPaths'>,
): PlaceFinder {
  return {
    async searchPlaces(text, center) {
      const query = parsePlaceQuery(text);
      if (!query) return [];
      const [places, paths] = await Promise.all([
        placeSearch.findPlaces(query.nameTerm, center),
        maps.searchPaths(query.nameTerm, center, MAX_PATH_COUNT),
      ]);
      return rankPlaces([...places, ...paths.map(convertPathToPlace)], query, center).slice(
        0,
        MAX_RESULT_COUNT,
      );
    },
  };
}
