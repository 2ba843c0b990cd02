import { act, screen } from '@testing-library/react-native';
import type { BluetoothAccess } from '@/ports/health';
import { TEST_SENSOR } from '../fakes/health/heartRateSensor';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

async function renderSensorScreen({ access = 'granted' as BluetoothAccess, isPaired = false } = {}) {
  const { services, fakes } = await openTestServices();
  fakes.heartRateSensor.setAccess(access);
  if (isPaired) await services.settings.updatePreferences({ heartRateSensor: TEST_SENSOR });
  await renderApp(services, '/heart-rate-sensor');
  return { services, fakes };
}

it('lists nearby sensors once Bluetooth is allowed', async () => {
  await renderSensorScreen({ access: 'undetermined' });

  await pressButton('Allow Bluetooth');

  expect(await screen.findByText(TEST_SENSOR.name)).toBeVisible();
});

it('remembers the selected sensor and stops scanning', async () => {
  const { services, fakes } = await renderSensorScreen();

  await pressButton(/Polar H10/);

  expect(services.settings.getPreferences().heartRateSensor).toEqual(TEST_SENSOR);
  expect(fakes.heartRateSensor.isScanning).toBe(false);
});

it('shows the live heart rate with its zone', async () => {
  const { fakes } = await renderSensorScreen({ isPaired: true });
  await screen.findByText('Waiting for a pulse');

  await act(() => fakes.heartRateSensor.emitHeartRate(155));

  expect(screen.getByLabelText('155 bpm')).toBeVisible();
  expect(screen.getByLabelText('Zone 4')).toBeVisible();
});

it('disconnects when the app goes to the background', async () => {
  const { fakes } = await renderSensorScreen({ isPaired: true });
  await screen.findByText('Waiting for a pulse');

  await act(() => fakes.appState.setForeground(false));

  expect(fakes.heartRateSensor.connection).toBeNull();
});

it('forgets the paired sensor', async () => {
  const { services } = await renderSensorScreen({ isPaired: true });

  await pressButton('Forget sensor');

  expect(services.settings.getPreferences().heartRateSensor).toBeNull();
});

it('offers the system settings when Bluetooth is denied', async () => {
  const { fakes } = await renderSensorScreen({ access: 'denied' });

  await pressButton('Open settings');

  expect(fakes.system.openSettingsCount).toBe(1);
});

it('offers to switch Bluetooth on', async () => {
  await renderSensorScreen({ access: 'powered_off' });

  await pressButton('Turn on Bluetooth');

  expect(await screen.findByText(TEST_SENSOR.name)).toBeVisible();
});

it('starts scanning when Bluetooth is switched on outside the app', async () => {
  const { fakes } = await renderSensorScreen({ access: 'powered_off' });
  await screen.findByText('Bluetooth is off');

  await act(() => fakes.heartRateSensor.setAccess('granted'));

  expect(await screen.findByText(TEST_SENSOR.name)).toBeVisible();
});
