import type { StoreApi } from 'zustand/vanilla';
import type { Adapters } from '@/ports';
import type { SensorState } from '@/store/sensorStore';
import { logError } from '@/utils/errors';

/** Sensors notify about once a second. */
export const MAX_READING_AGE_MS = 5000;
export const RECONNECT_DELAY_MS = 5000;

export interface SensorConnection {
  deviceId: string;
  close(): void;
}

/** Keeps `deviceId` connected until `close`, and writes its status and readings to `store`. */
export function openSensorConnection(
  { heartRateSensor, clock }: Adapters,
  store: StoreApi<SensorState>,
  deviceId: string,
): SensorConnection {
  let isOpen = true;
  /** Expires the reading while connected, and starts the next attempt while disconnected. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function storeReading(bpm: number | null): void {
    if (!isOpen) return;
    store.setState({ reading: bpm === null ? null : { bpm, timestamp: clock.now() } });
    restartTimer(() => store.setState({ reading: null }), MAX_READING_AGE_MS);
  }

  function scheduleReconnect(): void {
    if (!isOpen) return;
    store.setState({ status: 'reconnecting', reading: null });
    restartTimer(connectSensor, RECONNECT_DELAY_MS);
  }

  function connectSensor(): void {
    // A rejection is not logged: a sensor that is out of range or not worn is a normal state.
    heartRateSensor
      .connect(deviceId, { onHeartRate: storeReading, onDisconnect: scheduleReconnect })
      .then(() => {
        if (isOpen) store.setState({ status: 'connected' });
      }, scheduleReconnect);
  }

  store.setState({ status: 'connecting' });
  connectSensor();

  return {
    deviceId,
    close() {
      isOpen = false;
      clearTimeout(timer);
      store.setState(store.getInitialState());
      heartRateSensor.disconnect(deviceId).catch((error: unknown) => logError('disconnectSensor', error));
    },
  };
}
