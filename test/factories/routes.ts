import type { Waypoint } from '@/domain/bookmarks/bookmarkDetails';
import type { Bookmark } from '@/domain/bookmarks/types';
import { analyzeRoute } from '@/domain/routes/analyzeRoute';
import type { Route } from '@/domain/routes/types';
import type { NewRoute } from '@/services/routes/routeLibrary';
import { createPoints, TEST_ORIGIN, type Offset } from './geo';

/** 900 m: north, a right turn at 300 m, a left turn at 600 m. */
export const CORNER_OFFSETS: Offset[] = [
  [0, 0],
  [0, 300],
  [300, 300],
  [300, 600],
];

/** Adds evenly spaced offsets, at most `spacingM` apart, between each two of `offsets`. */
export function densifyOffsets(offsets: readonly Offset[], spacingM: number): Offset[] {
  const legs = offsets.slice(1).flatMap(([endEastM, endNorthM], index) => {
    const [eastM, northM] = offsets[index];
    const stepCount = Math.ceil(Math.hypot(endEastM - eastM, endNorthM - northM) / spacingM);
    return Array.from({ length: stepCount }, (_, step): Offset => {
      const fraction = (step + 1) / stepCount;
      return [eastM + (endEastM - eastM) * fraction, northM + (endNorthM - northM) * fraction];
    });
  });
  return [offsets[0], ...legs];
}

/** The input of `services.routes.createRoute`. */
export function createNewRoute(overrides: Partial<NewRoute> = {}): NewRoute {
  return { name: 'River loop', source: 'gpx', points: createPoints(CORNER_OFFSETS), ...overrides };
}

/** An unsaved route whose distance and turns follow from its points. */
export function createTestRoute(overrides: Partial<Route> = {}): Route {
  const { name, source, points } = createNewRoute(overrides);
  const identity = { id: 'route-1', createdAt: 0, updatedAt: 0 };
  return { ...identity, name, source, points, waypointIndexes: null, ...analyzeRoute(points), ...overrides };
}

export function createWaypoint(overrides: Partial<Waypoint> = {}): Waypoint {
  return { ...TEST_ORIGIN, type: 'water', note: null, ...overrides };
}

export function createTestBookmark(overrides: Partial<Bookmark> = {}): Bookmark {
  return { id: 'bookmark-1', routeId: null, runId: null, createdAt: 0, ...createWaypoint(), ...overrides };
}
