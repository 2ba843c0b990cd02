import { and, desc, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import type { Route, RoutePoint, RouteSummary } from '@/domain/routes/types';
import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { decodeRoutePoints, encodeRoutePoints } from '../routePointCodec';
import { bookmarks } from '../schema/bookmarks';
import { routeLines, routes, turns } from '../schema/routes';
import { runs } from '../schema/runs';

/** Newest first. */
export function listRoutes(queries: Queries): Promise<RouteSummary[]> {
  return queries
    .select()
    .from(routes)
    .orderBy(desc(routes.createdAt), desc(sql`rowid`));
}

/** Returns no points when the route does not exist. */
export async function getRoutePoints(queries: Queries, id: string): Promise<RoutePoint[]> {
  const [line] = await queries.select().from(routeLines).where(eq(routeLines.routeId, id));
  return line ? decodeRoutePoints(line.points) : [];
}

/** The turns of the result have no path names. */
export async function findRoute(queries: Queries, id: string): Promise<Route | null> {
  const [row] = await queries
    .select({
      ...getTableColumns(routes),
      points: routeLines.points,
      waypointIndexes: routeLines.waypointIndexes,
    })
    .from(routes)
    .innerJoin(routeLines, eq(routeLines.routeId, routes.id))
    .where(eq(routes.id, id));
  if (!row) return null;
  const { routeId, ...turnColumns } = getTableColumns(turns);
  const turnRows = await queries.select(turnColumns).from(turns).where(eq(routeId, id)).orderBy(turns.index);
  return {
    ...row,
    points: decodeRoutePoints(row.points),
    turns: turnRows.map((turn) => ({ ...turn, pathName: null })),
  };
}

/** Inserts `route`, or replaces the one with its id and keeps its bookmarks. Call it in a transaction. */
export async function saveRoute(queries: Queries, route: Route): Promise<void> {
  const { points, waypointIndexes, turns: routeTurns, ...summary } = route;
  const routeId = route.id;
  await queries.insert(routes).values(summary).onConflictDoUpdate({ target: routes.id, set: summary });
  await queries.delete(routeLines).where(eq(routeLines.routeId, routeId));
  await queries.delete(turns).where(eq(turns.routeId, routeId));
  await queries.insert(routeLines).values({ routeId, points: encodeRoutePoints(points), waypointIndexes });
  await insertRows(
    queries,
    turns,
    routeTurns.map((turn) => ({ ...turn, routeId })),
  );
}

export async function renameRoute(
  queries: Queries,
  id: string,
  name: string,
  updatedAt: number,
): Promise<void> {
  await queries.update(routes).set({ name, updatedAt }).where(eq(routes.id, id));
}

/** True while a run on the route is neither saved nor discarded. */
export async function hasUnfinishedRun(queries: Queries, routeId: string): Promise<boolean> {
  const isUnfinished = inArray(runs.state, ['active', 'paused', 'ended']);
  const rows = await queries
    .select({ id: runs.id })
    .from(runs)
    .where(and(eq(runs.routeId, routeId), isUnfinished));
  return rows.length > 0;
}

/** Keeps the route's runs and the bookmarks that were added during them. Call it in a transaction. */
export async function deleteRoute(queries: Queries, id: string): Promise<void> {
  await queries.delete(bookmarks).where(and(eq(bookmarks.routeId, id), isNull(bookmarks.runId)));
  await queries.delete(routes).where(eq(routes.id, id));
}
