import { TEST_SENSOR } from '@test/fakes/health/heartRateSensor';
import { openTestServices } from '@test/openTestServices';
import { flushPromises } from '@test/waitUntil';
import { MAX_READING_AGE_MS, RECONNECT_DELAY_MS } from './sensorConnection';

async function openPairedSensor() {
  const { services, fakes } = await openTestServices();
  await services.settings.updatePreferences({ heartRateSensor: TEST_SENSOR });
  jest.useFakeTimers();
  return { services, sensor: services.health.sensor, device: fakes.heartRateSensor, clock: fakes.clock };
}

async function openConnectedSensor() {
  const context = await openPairedSensor();
  const releaseConnection = context.sensor.acquireConnection();
  await flushPromises();
  context.device.emitHeartRate(148);
  return { ...context, releaseConnection };
}

afterEach(() => jest.useRealTimers());

it('stays disconnected until a connection is acquired', async () => {
  const { device } = await openPairedSensor();

  expect(device.connection).toBeNull();
});

it('returns the latest reading', async () => {
  const { sensor, device } = await openConnectedSensor();

  device.emitHeartRate(151);

  expect(sensor.getHeartRate()).toBe(151);
});

it('disconnects when the last user releases the connection', async () => {
  const { device, releaseConnection } = await openConnectedSensor();

  releaseConnection();

  expect(device.connection).toBeNull();
});

it('stays connected while another user holds the connection', async () => {
  const { sensor, releaseConnection } = await openConnectedSensor();
  sensor.acquireConnection();

  releaseConnection();

  expect(sensor.getHeartRate()).toBe(148);
});

it('connects a sensor that is paired after the connection was acquired', async () => {
  const { services, fakes } = await openTestServices();
  services.health.sensor.acquireConnection();

  await services.settings.updatePreferences({ heartRateSensor: TEST_SENSOR });

  expect(fakes.heartRateSensor.connection?.deviceId).toBe(TEST_SENSOR.id);
});

it('disconnects a sensor that is forgotten', async () => {
  const { services, device } = await openConnectedSensor();

  await services.settings.updatePreferences({ heartRateSensor: null });

  expect(device.connection).toBeNull();
});

it('removes a stale reading from the store', async () => {
  const { sensor } = await openConnectedSensor();

  jest.advanceTimersByTime(MAX_READING_AGE_MS);

  expect(sensor.store.getState().reading).toBeNull();
});

it('returns no stale reading while timers are suspended', async () => {
  const { sensor, clock } = await openConnectedSensor();

  clock.advanceTime(MAX_READING_AGE_MS + 1);

  expect(sensor.getHeartRate()).toBeNull();
});

it('removes the reading when skin contact is lost', async () => {
  const { sensor, device } = await openConnectedSensor();

  device.emitHeartRate(null);

  expect(sensor.getHeartRate()).toBeNull();
});

it('removes the reading when the link is lost', async () => {
  const { sensor, device } = await openConnectedSensor();

  device.setDevicesInRange([]);

  expect(sensor.store.getState()).toEqual({ status: 'reconnecting', reading: null });
});

it('retries until the sensor is back in range', async () => {
  const { sensor, device } = await openConnectedSensor();
  device.setDevicesInRange([]);
  await jest.advanceTimersByTimeAsync(10 * RECONNECT_DELAY_MS);

  device.setDevicesInRange([TEST_SENSOR]);
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(sensor.store.getState().status).toBe('connected');
});

it('stops retrying when the services stop', async () => {
  const { services, device } = await openConnectedSensor();
  device.setDevicesInRange([]);

  await services.health.stop();
  device.setDevicesInRange([TEST_SENSOR]);
  await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

  expect(device.connection).toBeNull();
});

it('ignores a connection that completes after its release', async () => {
  const { sensor } = await openPairedSensor();
  const releaseConnection = sensor.acquireConnection();

  releaseConnection();
  await flushPromises();

  expect(sensor.store.getState().status).toBe('idle');
});
