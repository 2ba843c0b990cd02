import { FakeHeartRateSensor, TEST_SENSOR } from '@test/fakes/health/heartRateSensor';
import type { BluetoothAccess } from '@/ports/health';
import { deviceStore, simulatedClock } from '../core/device';
import { healthStore } from './healthStore';

const SENSORS = [TEST_SENSOR, { id: 'E8:30:6D:11:A4:07', name: 'COROS Heart Rate Monitor 11A407' }];
const NOTIFICATION_INTERVAL_MS = 1000;

/** Returns the dev panel's heart rate with a slow variation. */
export function getSimulatedBpm(timestamp: number): number {
  const variationBpm = 3 * Math.sin(timestamp / 70_000) + 1.5 * Math.sin(timestamp / 11_000);
  return Math.round(healthStore.getState().heartRateBpm + variationBpm);
}

class SimulatedSensor extends FakeHeartRateSensor {
  override async requestAccess(): Promise<BluetoothAccess> {
    const bluetoothAccess = await super.requestAccess();
    healthStore.setState({ bluetoothAccess });
    return bluetoothAccess;
  }

  override async requestPowerOn(): Promise<void> {
    healthStore.setState({ bluetoothAccess: 'granted' });
  }
}

export function createSimulatedSensor(): FakeHeartRateSensor {
  const sensor = new SimulatedSensor();

  function applyControls(): void {
    const { bluetoothAccess, sensorState } = healthStore.getState();
    sensor.setAccess(bluetoothAccess);
    sensor.setDevicesInRange(sensorState === 'out_of_range' ? [] : SENSORS);
  }

  function emitHeartRate(): void {
    const isWorn = healthStore.getState().sensorState === 'worn';
    sensor.emitHeartRate(isWorn ? getSimulatedBpm(simulatedClock.now()) : null);
  }

  applyControls();
  healthStore.subscribe(applyControls);
  setInterval(emitHeartRate, NOTIFICATION_INTERVAL_MS);
  // A jump of the simulated clock would otherwise make the last reading stale.
  deviceStore.subscribe(emitHeartRate);
  return sensor;
}
