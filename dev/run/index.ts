import { sql } from 'drizzle-orm';
import type { RunAdapters } from '@/ports/run';
import type { DevFeature } from '../devFeature';
import { appendLog } from '../panel/logStore';
import { simulatedLocation, startGpsSimulator } from './gpsSimulator';
import { isRunNotificationActive, simulatedNotifications } from './notifications';
import { permissionStore } from './permissions';
import { RunControls } from './RunControls';
import { followRun } from './runner';
import { simulatedBattery, simulatedPedometer } from './sensors';

export const runFeature: DevFeature<RunAdapters> = {
  adapters: {
    location: simulatedLocation,
    notifications: simulatedNotifications,
    battery: simulatedBattery,
    pedometer: simulatedPedometer,
    keepAwake: {
      setEnabled: async (isEnabled) => appendLog('deviceEvents', `Keep awake: ${isEnabled ? 'on' : 'off'}`),
    },
  },
  Controls: RunControls,
  connectServices(services) {
    // On a phone, a change in the system settings is noticed when the app returns to the foreground.
    permissionStore.subscribe(() => services.dataChanges.notify('permissions'));
    const { store } = services.run;
    followRun(store.getState().run);
    store.subscribe(({ run }, { run: previousRun }) => {
      if (run?.id !== previousRun?.id || run?.route !== previousRun?.route) followRun(run);
    });
    // Statements run in order, so this one completes after every pending write.
    const waitForWrites = (): Promise<unknown> => services.database.queries.run(sql`SELECT 1`);
    // The store is not updated in the background, but the notification is.
    startGpsSimulator(isRunNotificationActive, waitForWrites);
  },
  async grantPermissions() {
    permissionStore.setState({ location: 'granted', motion: 'granted', notifications: 'granted' });
  },
};
