import type { EventSubscription } from 'react-native';
import BleManager, { BleScanMode } from 'react-native-ble-manager';
import { decodeHeartRateMeasurement } from '@/domain/health/heartRateMeasurement';
import type { HeartRateSensor, SensorListener } from '@/ports/health';
import { withTimeout } from '@/utils/async';
import { createBluetoothAccess } from './bluetoothAccess';

const HEART_RATE_SERVICE = '180D';
const MEASUREMENT_CHARACTERISTIC = '2A37';

/** iOS would wait for an absent sensor indefinitely. */
const CONNECT_TIMEOUT_MS = 15_000;

async function enableMeasurements(deviceId: string): Promise<void> {
  await BleManager.connect(deviceId);
  await BleManager.retrieveServices(deviceId, [HEART_RATE_SERVICE]);
  await BleManager.startNotification(deviceId, HEART_RATE_SERVICE, MEASUREMENT_CHARACTERISTIC);
}

function removeOnAbort({ signal }: AbortController, subscription: EventSubscription): void {
  signal.addEventListener('abort', () => subscription.remove());
}

function forwardSensorEvents(connection: AbortController, deviceId: string, listener: SensorListener): void {
  // Only one characteristic has notifications enabled, so the event's UUID needs no check.
  const measurements = BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
    if (peripheral === deviceId) listener.onHeartRate(decodeHeartRateMeasurement(value));
  });
  const disconnections = BleManager.onDisconnectPeripheral(({ peripheral }) => {
    if (peripheral !== deviceId) return;
    connection.abort();
    listener.onDisconnect();
  });
  removeOnAbort(connection, measurements);
  removeOnAbort(connection, disconnections);
}

/** Supports one scan and one connection at a time. */
export function createHeartRateSensor(): HeartRateSensor {
  const bluetoothAccess = createBluetoothAccess();
  let currentScan: AbortController | undefined;
  let currentConnection: AbortController | undefined;

  /** On Android, a call without permission throws in native code, and a scan with Bluetooth off never settles. */
  async function assertAccess(): Promise<void> {
    const access = await bluetoothAccess.getAccess();
    if (access !== 'granted') throw new Error(`Bluetooth access is ${access}, expected granted`);
  }

  async function disconnect(deviceId: string): Promise<void> {
    currentConnection?.abort();
    // The only rejection is for a device that the library has not seen, which is not connected.
    await BleManager.disconnect(deviceId).catch(() => {});
  }

  return {
    ...bluetoothAccess,
    disconnect,

    async startScan(onDiscover) {
      const scan = new AbortController();
      currentScan = scan;
      await assertAccess();
      if (scan.signal.aborted) return;
      const discoveries = BleManager.onDiscoverPeripheral(({ id, name, advertising }) =>
        onDiscover({ id, name: advertising.localName || name || 'Heart-rate sensor' }),
      );
      removeOnAbort(scan, discoveries);
      await BleManager.scan({ serviceUUIDs: [HEART_RATE_SERVICE], scanMode: BleScanMode.LowLatency });
    },

    async stopScan() {
      currentScan?.abort();
      await BleManager.stopScan();
    },

    async connect(deviceId, listener) {
      const connection = new AbortController();
      currentConnection = connection;
      await assertAccess();
      if (connection.signal.aborted) return;
      try {
        await withTimeout(enableMeasurements(deviceId), CONNECT_TIMEOUT_MS);
      } catch (error) {
        if (!connection.signal.aborted) await disconnect(deviceId);
        throw error;
      }
      if (!connection.signal.aborted) forwardSensorEvents(connection, deviceId, listener);
    },
  };
}
