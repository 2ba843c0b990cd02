import { getDistanceM, type Coordinate } from '../geo/coordinate';
import { createSearchTerm, listSearchTerms, type PlaceQuery } from './searchTerms';
import type { Place, PlaceKind } from './types';

// One point of score equals a tenfold population.
const EXACT_NAME_SCORE = 2.5;
const NAME_START_SCORE = 1;
const AREA_SCORE = 10;
/** Subtracted for each tenfold distance beyond `NEARBY_DISTANCE_M`. */
const DISTANCE_PENALTY = 1.2;
const NEARBY_DISTANCE_M = 10_000;

/** A place ranks as if it had at least this population. */
const MIN_POPULATION: Record<PlaceKind, number> = { town: 500, trail: 200_000, path: 2000 };

export function getProminence({ kind, population }: Place): number {
  return Math.log10(Math.max(population, MIN_POPULATION[kind]));
}

function getNameScore(name: string, nameTerm: string): number {
  const names = name.split('(').map(createSearchTerm);
  if (names.includes(nameTerm)) return EXACT_NAME_SCORE;
  return names.some((candidate) => candidate.startsWith(nameTerm)) ? NAME_START_SCORE : 0;
}

function getAreaScore(area: string, areaTerm: string): number {
  return areaTerm !== '' && listSearchTerms(area).some((term) => term.startsWith(areaTerm)) ? AREA_SCORE : 0;
}

function getScore(place: Place, query: PlaceQuery, center: Coordinate): number {
  const matchScore = getNameScore(place.name, query.nameTerm) + getAreaScore(place.area, query.areaTerm);
  const distancePenalty = DISTANCE_PENALTY * Math.log10(1 + getDistanceM(center, place) / NEARBY_DISTANCE_M);
  return matchScore + getProminence(place) - distancePenalty;
}

/** Sorts matching `places` by match, population and proximity to `center`, best first. */
export function rankPlaces(places: readonly Place[], query: PlaceQuery, center: Coordinate): Place[] {
  return places
    .map((place) => ({ place, score: getScore(place, query, center) }))
    .sort((first, second) => second.score - first.score)
    .map(({ place }) => place);
}
