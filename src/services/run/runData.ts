import { findUnfinishedRun, insertCheckpoint } from '@/database/repositories/runCheckpoints';
import { insertRun } from '@/database/repositories/runs';
import { getTrace } from '@/database/repositories/traces';
import { createCourse, type Course } from '@/domain/navigation/course';
import type { LiveTrace } from '@/domain/recording/liveTrace';
import type { Run, Trace } from '@/domain/recording/types';
import type { Route } from '@/domain/routes/types';
import { createRunState, type RunState } from '@/domain/run/runState';
import { restoreRunState } from '@/domain/run/runTransitions';
import type { Workout } from '@/domain/workout/types';
import { UserFacingError } from '@/utils/errors';
import type { CoreServices } from '../core';
import type { RouteServices } from '../routes';
import { loadRecentSpeedMps } from './runHistory';

export interface StartRunOptions {
  /** Without it, the run is a free run. */
  routeId?: string | null;
  isReversed?: boolean;
  workout?: Workout | null;
}

export interface GuidedRoute {
  route: Route;
  course: Course;
}

/** `movement` changes only the numbers of a run. */
export type RunChange = 'movement' | 'status';

/** The run in progress. Only its session changes it. */
export interface RunData {
  /** Its totals are filled in when the run ends. */
  run: Run;
  state: RunState;
  guidedRoute: GuidedRoute | null;
  recentSpeedMps: number;
  trace: Trace;
  liveTrace: LiveTrace;
  hasWriteFailed: boolean;
  hasTrackingFailed: boolean;
  lowBatteryLevel: number | null;
}

export async function loadGuidedRoute(
  routes: RouteServices,
  { id, routeId, isReversed }: Pick<Run, 'id' | 'routeId' | 'isReversed'>,
): Promise<GuidedRoute | null> {
  const route = routeId === null ? null : await routes.getRoute(routeId, { isReversed });
  if (route === null) return null;
  const bookmarks = await routes.listRouteBookmarks(route.id);
  // A bookmark of this run is announced from the next run on, whether or not the app restarts.
  const earlierBookmarks = bookmarks.filter(({ runId }) => runId !== id);
  return { route, course: createCourse(route, earlierBookmarks) };
}

async function completeRunData(
  { database }: CoreServices,
  values: Pick<RunData, 'run' | 'state' | 'guidedRoute' | 'trace'>,
): Promise<RunData> {
  return {
    ...values,
    recentSpeedMps: await loadRecentSpeedMps(database.queries),
    liveTrace: { closedLines: [...values.trace], openLine: [] },
    hasWriteFailed: false,
    hasTrackingFailed: false,
    lowBatteryLevel: null,
  };
}

/** Stores a new run. */
export async function createRunData(
  core: CoreServices,
  routes: RouteServices,
  { routeId = null, isReversed = false, workout = null }: StartRunOptions,
): Promise<RunData> {
  const identity = { id: core.adapters.createId(), routeId, isReversed };
  const guidedRoute = await loadGuidedRoute(routes, identity);
  if (routeId !== null && guidedRoute === null) throw new UserFacingError('This route has been deleted');

  const startedAt = core.adapters.clock.now();
  const run: Run = {
    ...identity,
    routeName: guidedRoute?.route.name ?? null,
    isRouteCompleted: false,
    state: 'active',
    startedAt,
    endedAt: null,
    distanceM: 0,
    movingTimeS: 0,
    elevationGainM: null,
    avgHr: null,
    offRouteCount: 0,
    stepCount: null,
    workout,
    sessionType: null,
    previewLine: [],
  };
  const data = await completeRunData(core, { run, state: createRunState(startedAt), guidedRoute, trace: [] });
  await core.database.runTransaction(async (transaction) => {
    await insertRun(transaction, run);
    await insertCheckpoint(transaction, { runId: run.id, savedAt: startedAt, state: data.state });
  });
  return data;
}

/** Loads the run that was in progress when the process ended, if any. */
export async function restoreRunData(core: CoreServices, routes: RouteServices): Promise<RunData | null> {
  const unfinishedRun = await findUnfinishedRun(core.database.queries);
  if (unfinishedRun === null) return null;
  const { run, checkpoint } = unfinishedRun;
  return completeRunData(core, {
    run,
    guidedRoute: await loadGuidedRoute(routes, run),
    trace: await getTrace(core.database.queries, run.id),
    state: restoreRunState(checkpoint.state, checkpoint.savedAt, core.adapters.clock.now()),
  });
}
