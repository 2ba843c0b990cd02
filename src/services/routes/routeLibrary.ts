import type { Queries } from '@/database/database';
import { insertBookmarks } from '@/database/repositories/bookmarks';
import * as repository from '@/database/repositories/routes';
import type { Waypoint } from '@/domain/bookmarks/bookmarkDetails';
import { analyzeRoute, hasTwoDistinctPoints, reverseRoute } from '@/domain/routes/analyzeRoute';
import { routeNameSchema } from '@/domain/routes/routeName';
import type { Route, RoutePoint, RouteSource, RouteSummary } from '@/domain/routes/types';
import { UserFacingError } from '@/utils/errors';
import type { CoreServices } from '../core';
import type { MapServices } from '../maps';
import { parseInput } from './parseInput';

interface RouteContent {
  name: string;
  points: RoutePoint[];
  /** For a planned route, the indexes in `points` of the waypoints that the runner set. */
  waypointIndexes?: number[] | null;
}

export interface NewRoute extends RouteContent {
  source: RouteSource;
  /** Saved as the route's bookmarks. */
  waypoints?: readonly Waypoint[];
}

export interface RouteLibrary {
  /** Newest first, without points. */
  listRoutes: () => Promise<RouteSummary[]>;
  /** Returns null for a deleted route. Turns are named from the offline maps that exist now. */
  getRoute: (id: string, options?: { isReversed?: boolean }) => Promise<Route | null>;
  createRoute: (values: NewRoute) => Promise<Route>;
  /** Replaces the name and the line. Bookmarks and runs stay. It rejects during a run on the route. */
  updateRoute: (id: string, content: RouteContent) => Promise<Route>;
  renameRoute: (id: string, name: string) => Promise<void>;
  /** Rejects while a run on the route is neither saved nor discarded. */
  assertRouteDeletable: (id: string) => Promise<void>;
  /** Rejects when `assertRouteDeletable` does. */
  deleteRoute: (id: string) => Promise<void>;
}

async function assertRouteDeletable(queries: Queries, id: string): Promise<void> {
  if (await repository.hasUnfinishedRun(queries, id)) {
    throw new UserFacingError('Save or discard your run on this route before deleting it.');
  }
}

function analyzeContent({
  name,
  points,
  waypointIndexes = null,
}: RouteContent): Omit<Route, 'id' | 'source' | 'createdAt' | 'updatedAt'> {
  if (!hasTwoDistinctPoints(points)) throw new UserFacingError('A route needs at least 2 points');
  return { name: parseInput(routeNameSchema, name), points, waypointIndexes, ...analyzeRoute(points) };
}

export function createRouteLibrary(
  { adapters: { clock, createId }, database, dataChanges }: CoreServices,
  maps: MapServices,
): RouteLibrary {
  return {
    listRoutes: () => repository.listRoutes(database.queries),

    async getRoute(id, options) {
      const storedRoute = await repository.findRoute(database.queries, id);
      if (!storedRoute) return null;
      const route = options?.isReversed ? reverseRoute(storedRoute) : storedRoute;
      return { ...route, turns: await maps.nameTurns(route.points, route.turns) };
    },

    async createRoute({ source, waypoints = [], ...content }) {
      const createdAt = clock.now();
      const route = { ...analyzeContent(content), id: createId(), source, createdAt, updatedAt: createdAt };
      const owner = { routeId: route.id, runId: null, createdAt };
      const bookmarks = waypoints.map((waypoint) => ({ ...waypoint, ...owner, id: createId() }));
      await database.runTransaction(async (transaction) => {
        await repository.saveRoute(transaction, route);
        await insertBookmarks(transaction, bookmarks);
      });
      dataChanges.notify('routes');
      return route;
    },

    async updateRoute(id, content) {
      const changes = { ...analyzeContent(content), updatedAt: clock.now() };
      const route = await database.runTransaction(async (transaction) => {
        const storedRoute = await repository.findRoute(transaction, id);
        if (!storedRoute) throw new UserFacingError('This route has been deleted');
        // A restored run would apply its progress to the new line.
        if (await repository.hasUnfinishedRun(transaction, id)) {
          throw new UserFacingError('Save or discard your run on this route before changing it.');
        }
        const updatedRoute = { ...storedRoute, ...changes };
        await repository.saveRoute(transaction, updatedRoute);
        return updatedRoute;
      });
      dataChanges.notify('routes');
      return route;
    },

    async renameRoute(id, name) {
      await repository.renameRoute(database.queries, id, parseInput(routeNameSchema, name), clock.now());
      dataChanges.notify('routes');
    },

    assertRouteDeletable: (id) => assertRouteDeletable(database.queries, id),

    async deleteRoute(id) {
      await database.runTransaction(async (transaction) => {
        await assertRouteDeletable(transaction, id);
        await repository.deleteRoute(transaction, id);
      });
      dataChanges.notify('routes', 'bookmarks', 'runs');
    },
  };
}
