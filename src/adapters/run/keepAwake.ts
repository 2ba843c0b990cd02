import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { AppStateMonitor } from '@/ports/core';
import type { KeepAwake } from '@/ports/run';
import { logError } from '@/utils/errors';

const TAG = 'farstride.run';

/** Android sets a flag on the activity's window. The activity can be missing or be replaced during a run. */
export function createKeepAwake(appState: AppStateMonitor): KeepAwake {
  let isEnabled = false;

  async function applySetting(): Promise<void> {
    try {
      // The library sets the window flag only when it holds no tag.
      await deactivateKeepAwake(TAG);
      if (isEnabled) await activateKeepAwakeAsync(TAG);
    } catch (error) {
      logError('setKeepAwake', error);
    }
  }

  appState.subscribe((isForeground) => {
    if (isForeground) void applySetting();
  });

  return {
    async setEnabled(newIsEnabled) {
      isEnabled = newIsEnabled;
      if (appState.isForeground()) await applySetting();
    },
  };
}
