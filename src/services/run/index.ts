import type { StoreApi } from 'zustand/vanilla';
import type { Run, Trace } from '@/domain/recording/types';
import type { RunNotificationAction } from '@/ports/notifications';
import type { ActiveRunState } from '@/store/activeRunStore';
import type { Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/errors';
import type { AudioServices } from '../audio';
import type { CoreServices, Lifecycle } from '../core';
import type { HealthServices } from '../health';
import type { RouteServices } from '../routes';
import { createRunCommands, type RunCommands } from './runCommands';
import { createRunControls, performNotificationAction, type RunControls } from './runControls';
import { createRunHistory, type RunHistory } from './runHistory';
import { createSessionHost } from './sessionHost';

export interface RunServices extends Lifecycle, RunCommands, RunControls, RunHistory {
  /** It follows the run only in the foreground. */
  store: StoreApi<ActiveRunState>;
  /** True from the start of a run until it is saved or discarded. */
  isRunInProgress: () => boolean;
  /** Returns the run that waits on its summary. */
  getEndedRun: () => { run: Run; trace: Trace } | null;
}

export function createRunServices(
  core: CoreServices,
  { audio, health, routes }: { audio: AudioServices; health: HealthServices; routes: RouteServices },
): RunServices {
  const { appState, location, notifications } = core.adapters;
  const host = createSessionHost(core, { audio, health });
  const { restoreRun, unloadRun, ...commands } = createRunCommands(core, routes, host);
  const controls = createRunControls(core, routes, host);
  let unsubscribers: Unsubscribe[] = [];

  function handleNotificationAction(action: RunNotificationAction): void {
    performNotificationAction(action, controls, host).catch((error: unknown) =>
      logError('performNotificationAction', error),
    );
  }

  /** Both platforms resume a registered tracking session after the process has ended. */
  async function stopOrphanedTracking(): Promise<void> {
    await Promise.all([location.stopTracking(), notifications.hideRunStatus()]).catch((error: unknown) =>
      logError('stopOrphanedTracking', error),
    );
  }

  return {
    ...commands,
    ...controls,
    ...createRunHistory(core, routes),
    store: host.store,
    isRunInProgress: () => host.getSession() !== null,

    getEndedRun() {
      const data = host.getSession()?.data;
      return data?.state.status === 'ended' ? { run: data.run, trace: data.trace } : null;
    },

    async start() {
      await restoreRun();
      if (host.getDevices() === null) await stopOrphanedTracking();
      // An action that launched the process is delivered on subscription, so the run is restored first.
      unsubscribers = [
        notifications.subscribeToRunActions(handleNotificationAction),
        appState.subscribe((isForeground) => isForeground && host.publishSnapshot()),
      ];
    },

    async stop() {
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      await unloadRun();
    },
  };
}
