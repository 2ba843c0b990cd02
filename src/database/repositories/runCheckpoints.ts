import { eq, sql } from 'drizzle-orm';
import type { Run } from '@/domain/recording/types';
import type { Queries } from '../database';
import { runCheckpoints, runs } from '../schema/runs';

type RunCheckpoint = typeof runCheckpoints.$inferSelect;

export async function insertCheckpoint(queries: Queries, checkpoint: RunCheckpoint): Promise<void> {
  await queries.insert(runCheckpoints).values(checkpoint);
}

/** Returns a function that replaces the checkpoint of `runId`. */
export function prepareCheckpointUpdate(
  queries: Queries,
  runId: string,
): (checkpoint: Omit<RunCheckpoint, 'runId'>) => Promise<unknown> {
  const statement = queries
    .update(runCheckpoints)
    .set({ savedAt: sql`${sql.placeholder('savedAt')}`, state: sql`${sql.placeholder('state')}` })
    .where(eq(runCheckpoints.runId, runId))
    .prepare();
  return ({ savedAt, state }) => statement.run({ savedAt, state: JSON.stringify(state) });
}

export async function deleteCheckpoint(queries: Queries, runId: string): Promise<void> {
  await queries.delete(runCheckpoints).where(eq(runCheckpoints.runId, runId));
}

/** Returns the run that is neither saved nor discarded. */
export async function findUnfinishedRun(
  queries: Queries,
): Promise<{ run: Run; checkpoint: RunCheckpoint } | null> {
  const rows = await queries
    .select({ run: runs, checkpoint: runCheckpoints })
    .from(runCheckpoints)
    .innerJoin(runs, eq(runs.id, runCheckpoints.runId));
  return rows.at(0) ?? null;
}
