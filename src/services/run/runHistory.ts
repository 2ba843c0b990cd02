import type { Queries } from '@/database/database';
import * as repository from '@/database/repositories/runs';
import { getTrace } from '@/database/repositories/traces';
import { GPX_FILE_TYPE, writeRunGpx } from '@/domain/gpx/writeGpx';
import type { Run, Trace } from '@/domain/recording/types';
import { hasTwoDistinctPoints } from '@/domain/routes/analyzeRoute';
import type { Route } from '@/domain/routes/types';
import { calculateRecentSpeedMps, RECENT_RUN_COUNT } from '@/domain/run/recentSpeed';
import { getDayKey } from '@/utils/dayKey';
import { UserFacingError } from '@/utils/errors';
import { createFileName } from '@/utils/text';
import type { CoreServices } from '../core';
import type { RouteServices } from '../routes';

/** Saved runs. */
export interface RunHistory {
  /** The latest first, without traces. */
  listRuns: (filter?: repository.RunFilter) => Promise<Run[]>;
  getRun: (id: string) => Promise<Run | null>;
  getTrace: (id: string) => Promise<Trace>;
  /** Bookmarks that also belong to a route stay on that route. */
  deleteRun: (id: string) => Promise<void>;
  /** Opens the share sheet. */
  exportRunGpx: (id: string) => Promise<void>;
  /** Copies the trace and the bookmarks into a new route. */
  saveRunAsRoute: (id: string, name: string) => Promise<Route>;
  getRecentSpeedMps: () => Promise<number>;
}

export async function loadRecentSpeedMps(queries: Queries): Promise<number> {
  return calculateRecentSpeedMps(await repository.listSavedRuns(queries, { limit: RECENT_RUN_COUNT }));
}

export function createRunHistory(
  { database, dataChanges, fileSharing }: CoreServices,
  routes: RouteServices,
): RunHistory {
  const { queries } = database;

  async function getSavedRun(id: string): Promise<Run | null> {
    const run = await repository.getRun(queries, id);
    return run?.state === 'saved' ? run : null;
  }

  return {
    listRuns: (filter) => repository.listSavedRuns(queries, filter),
    getRun: getSavedRun,
    getTrace: (id) => getTrace(queries, id),
    getRecentSpeedMps: () => loadRecentSpeedMps(queries),

    async deleteRun(id) {
      await database.runTransaction(async (transaction) => {
        await repository.detachRouteBookmarks(transaction, id);
        await repository.deleteRun(transaction, id);
      });
      dataChanges.notify('runs', 'bookmarks');
    },

    async exportRunGpx(id) {
      const run = await getSavedRun(id);
      if (run === null) throw new UserFacingError('This run has been deleted');
      const trace = await getTrace(queries, id);
      if (trace.length === 0) throw new UserFacingError('This run has no GPS track');
      const name = `${run.routeName ?? 'Run'} ${getDayKey(run.startedAt)}`;
      const gpx = writeRunGpx(name, trace, await routes.listRunBookmarks(id));
      await fileSharing.shareContent(createFileName(name, 'gpx'), gpx, GPX_FILE_TYPE);
    },

    async saveRunAsRoute(id, name) {
      const points = (await getTrace(queries, id)).flat().map(({ lat, lon, ele }) => ({ lat, lon, ele }));
      if (!hasTwoDistinctPoints(points)) throw new UserFacingError('This run is too short to be a route');
      return routes.createRoute({
        name,
        source: 'gpx',
        points,
        waypoints: await routes.listRunBookmarks(id),
      });
    },
  };
}
