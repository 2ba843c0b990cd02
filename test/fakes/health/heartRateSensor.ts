import type { BluetoothAccess, HeartRateSensor, SensorDevice, SensorListener } from '@/ports/health';
import { createEmitter } from '@/utils/emitter';

export const TEST_SENSOR: SensorDevice = { id: 'C4:1F:0A:7B:52:9E', name: 'Polar H10 7B529E' };

export class FakeHeartRateSensor implements HeartRateSensor {
  accessAfterRequest: BluetoothAccess = 'granted';
  isScanning = false;
  connection: { deviceId: string; listener: SensorListener } | null = null;
  private access: BluetoothAccess = 'granted';
  private devicesInRange = [TEST_SENSOR];
  private readonly accessChanges = createEmitter<void>();
  readonly subscribeToAccessChanges = this.accessChanges.subscribe;

  async getAccess() {
    return this.access;
  }

  async requestAccess(): Promise<BluetoothAccess> {
    if (this.access === 'undetermined') this.access = this.accessAfterRequest;
    return this.access;
  }

  async requestPowerOn() {
    this.setAccess('granted');
  }

  async startScan(onDiscover: (device: SensorDevice) => void) {
    this.isScanning = true;
    for (const device of this.devicesInRange) onDiscover(device);
  }

  async stopScan() {
    this.isScanning = false;
  }

  async connect(deviceId: string, listener: SensorListener) {
    if (!this.isReachable(deviceId)) throw new Error(`Sensor ${deviceId} is not reachable`);
    this.connection = { deviceId, listener };
  }

  async disconnect(deviceId: string) {
    if (this.connection?.deviceId === deviceId) this.connection = null;
  }

  /** Does nothing without a connection. */
  emitHeartRate(bpm: number | null) {
    this.connection?.listener.onHeartRate(bpm);
  }

  setAccess(access: BluetoothAccess) {
    this.access = access;
    this.dropUnreachableConnection();
    this.accessChanges.emit();
  }

  setDevicesInRange(devices: SensorDevice[]) {
    this.devicesInRange = devices;
    this.dropUnreachableConnection();
  }

  private isReachable(deviceId: string) {
    return this.access === 'granted' && this.devicesInRange.some(({ id }) => id === deviceId);
  }

  private dropUnreachableConnection() {
    const { connection } = this;
    if (!connection || this.isReachable(connection.deviceId)) return;
    this.connection = null;
    connection.listener.onDisconnect();
  }
}
