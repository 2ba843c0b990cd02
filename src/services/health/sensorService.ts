import type { StoreApi } from 'zustand/vanilla';
import { createSensorStore, type SensorState } from '@/store/sensorStore';
import type { Unsubscribe } from '@/utils/emitter';
import type { CoreServices, Lifecycle } from '../core';
import { MAX_READING_AGE_MS, openSensorConnection, type SensorConnection } from './sensorConnection';

export interface SensorService {
  store: StoreApi<SensorState>;
  /**
   * Keeps the paired sensor connected, also one that is paired later, until the returned function is
   * called. The connection closes with its last user.
   */
  acquireConnection: () => Unsubscribe;
  /** Returns the live heart rate in bpm; null without a fresh reading. */
  getHeartRate: () => number | null;
}

export function createSensorService({ adapters, settings }: CoreServices): SensorService & Lifecycle {
  const store = createSensorStore();
  const users = new Set<symbol>();
  let connection: SensorConnection | undefined;
  let unsubscribeFromSettings: Unsubscribe | undefined;

  function updateConnection(): void {
    const deviceId = users.size > 0 ? settings.getPreferences().heartRateSensor?.id : undefined;
    if (deviceId === connection?.deviceId) return;
    connection?.close();
    connection = deviceId === undefined ? undefined : openSensorConnection(adapters, store, deviceId);
  }

  return {
    store,

    acquireConnection() {
      const user = Symbol('sensor user');
      users.add(user);
      updateConnection();
      return () => {
        users.delete(user);
        updateConnection();
      };
    },

    getHeartRate() {
      // The timer that expires a reading can stop in the background, so its age is checked too.
      const { reading } = store.getState();
      return reading && adapters.clock.now() - reading.timestamp <= MAX_READING_AGE_MS ? reading.bpm : null;
    },

    async start() {
      unsubscribeFromSettings = settings.store.subscribe(updateConnection);
    },

    async stop() {
      unsubscribeFromSettings?.();
      users.clear();
      updateConnection();
    },
  };
}
