import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import type { BackgroundRefresh } from '@/ports/coach';
import { withTimeout } from '@/utils/async';
import { logError } from '@/utils/errors';
import { createEventQueue } from '../shared/eventQueue';

const TASK_NAME = 'morning-refresh';
const MINIMUM_INTERVAL_MIN = 120;
/** Ends the task when the services never open, so that it does not keep the process awake. */
const TASK_TIMEOUT_MS = 25_000;

/** Must be called synchronously while the bundle loads: the OS can launch the app only to run the task. */
export function createBackgroundRefresh(): BackgroundRefresh {
  const refreshes = createEventQueue<void>();

  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await withTimeout(refreshes.deliverEvent(), TASK_TIMEOUT_MS);
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      logError('backgroundRefresh', error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });

  return {
    scheduleRefreshes: () =>
      BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
    subscribe: refreshes.subscribe,
  };
}
