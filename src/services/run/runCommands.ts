import { Mutex } from 'async-mutex';
import type { Queries } from '@/database/database';
import { deleteCheckpoint } from '@/database/repositories/runCheckpoints';
import { deleteRun, updateRun } from '@/database/repositories/runs';
import { replaceTrace } from '@/database/repositories/traces';
import type { Run } from '@/domain/recording/types';
import type { SessionType } from '@/domain/workout/types';
import type { CoreServices } from '../core';
import type { RouteServices } from '../routes';
import { createRunData, loadGuidedRoute, restoreRunData, type StartRunOptions } from './runData';
import type { RunSession } from './runSession';
import type { SessionHost } from './sessionHost';

/** The commands that create, replace or remove a run. They run one at a time, so a double tap acts once. */
export interface RunCommands {
  /** Does nothing while a run is in progress. */
  startRun: (options?: StartRunOptions) => Promise<void>;
  /** Guides along the same route in the other direction. */
  reverseRun: () => Promise<void>;
  endRun: () => Promise<void>;
  /**
   * Stores the ended run and whatever `writeInTransaction` writes, atomically. It returns null when no run
   * has ended. After a failure, the run is still there to be saved.
   */
  saveRun: (
    details: { sessionType: SessionType },
    writeInTransaction?: (transaction: Queries, savedRun: Run) => Promise<void>,
  ) => Promise<Run | null>;
  /** Deletes the run with its trace and bookmarks. */
  discardRun: () => Promise<void>;
}

interface LifecycleCommands {
  restoreRun: () => Promise<void>;
  /** Drops the run from memory. It stays in the database. */
  unloadRun: () => Promise<void>;
}

export function createRunCommands(
  core: CoreServices,
  routes: RouteServices,
  host: SessionHost,
): RunCommands & LifecycleCommands {
  const { database, dataChanges } = core;
  const mutex = new Mutex();

  function runWithSession(command: (session: RunSession) => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      const session = host.getSession();
      if (session) await command(session);
    });
  }

  return {
    startRun: (options = {}) =>
      mutex.runExclusive(async () => {
        if (host.getSession()) return;
        await host.openSession(await createRunData(core, routes, options));
        // After tracking has started, because Android counts the prompt as leaving the foreground.
        host.getDevices()?.requestNotificationPermission();
      }),

    async restoreRun() {
      const data = await restoreRunData(core, routes);
      if (data === null) return;
      await host.openSession(data);
      // A slow health store must not delay the launch.
      void runWithSession((session) => session.addHealthData());
    },

    reverseRun() {
      const isReversed = !host.getSession()?.data.run.isReversed;
      return runWithSession(async (session) => {
        const { run, state } = session.data;
        if (run.isReversed === isReversed || state.status === 'ended') return;
        const reversedRoute = await loadGuidedRoute(routes, { ...run, isReversed });
        if (reversedRoute) await session.reverseRun(reversedRoute);
      });
    },

    endRun: () =>
      runWithSession(async (session) => {
        await Promise.all([host.releaseDevices(), session.endRun()]);
        await session.addHealthData();
      }),

    saveRun: ({ sessionType }, writeInTransaction) =>
      mutex.runExclusive(async () => {
        const data = host.getSession()?.data;
        if (data?.state.status !== 'ended') return null;
        const run: Run = { ...data.run, state: 'saved', sessionType };
        await database.runTransaction(async (transaction) => {
          await updateRun(transaction, run.id, run);
          // The trace in memory also has the health store's heart rates and the points of failed writes.
          await replaceTrace(transaction, run.id, data.trace);
          await deleteCheckpoint(transaction, run.id);
          await writeInTransaction?.(transaction, run);
        });
        await host.closeSession();
        dataChanges.notify('runs');
        return run;
      }),

    discardRun: () =>
      runWithSession(async ({ data, writer }) => {
        await writer.waitForIdle();
        await deleteRun(database.queries, data.run.id);
        await host.closeSession();
        dataChanges.notify('bookmarks');
      }),

    unloadRun: () => runWithSession(host.closeSession),
  };
}
