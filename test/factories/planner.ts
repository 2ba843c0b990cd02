import { getMetersPerDegreeLon, METERS_PER_DEGREE, type Coordinate } from '@/domain/geo/coordinate';
import type { Place } from '@/domain/places/types';
import { connectWaypoints, type Plan } from '@/domain/planner/plan';
import { createPoints, TEST_ORIGIN, type Offset } from './geo';

export function createPoint(eastM: number, northM: number) {
  return createPoints([[eastM, northM]])[0];
}

/** Parses "0,0 100,50": meters east and north of `TEST_ORIGIN` for each point. */
export function parseLine(text: string) {
  const offsets = text.split(' ').map((pair): Offset => {
    const [eastM, northM] = pair.split(',').map(Number);
    return [eastM, northM];
  });
  return createPoints(offsets);
}

/** The inverse of `parseLine`, rounded to whole meters. */
export function formatLine(points: readonly Coordinate[] | null) {
  return points
    ?.map(({ lat, lon }) => {
      const eastM = (lon - TEST_ORIGIN.lon) * getMetersPerDegreeLon(TEST_ORIGIN.lat);
      return `${Math.round(eastM)},${Math.round((lat - TEST_ORIGIN.lat) * METERS_PER_DEGREE)}`;
    })
    .join(' ');
}

/** A plan of straight segments through the points of `text`. */
export function createPlan(text: string): Plan {
  const { waypoints, segments } = connectWaypoints(parseLine(text), []);
  return { waypoints, segments: segments.map((segment) => ({ ...segment, status: 'straight' })) };
}

export function createPlace(overrides: Partial<Place> = {}): Place {
  return {
    kind: 'town',
    name: 'Testville',
    area: 'Halland, Sweden',
    population: 10_000,
    ...TEST_ORIGIN,
    ...overrides,
  };
}
