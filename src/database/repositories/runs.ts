import { and, desc, eq, gte, isNotNull, lte } from 'drizzle-orm';
import type { Run, Trace } from '@/domain/recording/types';
import type { Queries } from '../database';
import { bookmarks } from '../schema/bookmarks';
import { runs } from '../schema/runs';
import { insertTrace } from './traces';

export interface RunFilter {
  /** Inclusive bounds on `endedAt`. */
  endedFrom?: number;
  endedUntil?: number;
  routeId?: string;
  limit?: number;
}

/** Returns saved runs without their traces, the latest first. */
export async function listSavedRuns(queries: Queries, filter: RunFilter = {}): Promise<Run[]> {
  const { endedFrom, endedUntil, routeId, limit } = filter;
  const query = queries
    .select()
    .from(runs)
    .where(
      and(
        eq(runs.state, 'saved'),
        endedFrom === undefined ? undefined : gte(runs.endedAt, endedFrom),
        endedUntil === undefined ? undefined : lte(runs.endedAt, endedUntil),
        routeId === undefined ? undefined : eq(runs.routeId, routeId),
      ),
    )
    .orderBy(desc(runs.endedAt));
  return limit === undefined ? query : query.limit(limit);
}

export async function getRun(queries: Queries, runId: string): Promise<Run | null> {
  const rows = await queries.select().from(runs).where(eq(runs.id, runId));
  return rows.at(0) ?? null;
}

/** Call it in a transaction. */
export async function insertRun(queries: Queries, run: Run, trace: Trace = []): Promise<void> {
  await queries.insert(runs).values(run);
  await insertTrace(queries, run.id, trace);
}

export async function updateRun(queries: Queries, runId: string, changes: Partial<Run>): Promise<void> {
  await queries.update(runs).set(changes).where(eq(runs.id, runId));
}

/** Leaves the bookmarks that a run added to a route with that route alone, so that they outlive the run. */
export async function detachRouteBookmarks(queries: Queries, runId: string): Promise<void> {
  await queries
    .update(bookmarks)
    .set({ runId: null })
    .where(and(eq(bookmarks.runId, runId), isNotNull(bookmarks.routeId)));
}

/** Also deletes the run's trace, checkpoint and bookmarks. */
export async function deleteRun(queries: Queries, runId: string): Promise<void> {
  await queries.delete(runs).where(eq(runs.id, runId));
}
