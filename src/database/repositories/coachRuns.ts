import { and, between, eq, gt, max } from 'drizzle-orm';
import type { PersonalBests } from '@/domain/coach/finishedRun';
import type { CoachRun } from '@/domain/coach/types';
import type { Run } from '@/domain/recording/types';
import type { Queries } from '../database';
import { runs } from '../schema/runs';

/** Runs of one route whose distances differ by more are not compared: the route was edited or extended. */
const SAME_COURSE_TOLERANCE = 0.05;

const IS_SAVED = eq(runs.state, 'saved');

/** Returns the saved runs that ended after `startTime`, without the columns that are costly to load. */
export async function listCoachRuns(queries: Queries, startTime: number): Promise<CoachRun[]> {
  const { endedAt, movingTimeS, distanceM, sessionType } = runs;
  const rows = await queries
    .select({ endedAt, movingTimeS, distanceM, sessionType })
    .from(runs)
    .where(and(IS_SAVED, gt(endedAt, startTime)));
  return rows.filter((row): row is CoachRun => row.endedAt !== null && row.sessionType !== null);
}

async function findRouteBest(queries: Queries, run: Run): Promise<PersonalBests['routeBest']> {
  if (run.routeId === null) return null;
  const toleranceM = run.distanceM * SAME_COURSE_TOLERANCE;
  const rows = await queries
    .select({ startedAt: runs.startedAt, movingTimeS: runs.movingTimeS })
    .from(runs)
    .where(
      and(
        IS_SAVED,
        eq(runs.routeId, run.routeId),
        eq(runs.isReversed, run.isReversed),
        eq(runs.isRouteCompleted, true),
        between(runs.distanceM, run.distanceM - toleranceM, run.distanceM + toleranceM),
      ),
    )
    .orderBy(runs.movingTimeS)
    .limit(1);
  return rows.at(0) ?? null;
}

/** Returns the saved results that the unsaved `run` is compared with. */
export async function findPersonalBests(queries: Queries, run: Run): Promise<PersonalBests> {
  const [{ longestDistanceM }] = await queries
    .select({ longestDistanceM: max(runs.distanceM) })
    .from(runs)
    .where(IS_SAVED);
  return { longestDistanceM, routeBest: await findRouteBest(queries, run) };
}
