import { act, screen } from '@testing-library/react-native';
import { TEST_SENSOR } from '@test/fakes/health/heartRateSensor';
import { openTestServices } from '@test/openTestServices';
import { renderWithServices } from '@test/renderApp';
import { pressButton } from '@test/userActions';
import { SCAN_DURATION_MS } from '@/hooks/health/useSensorScan';
import { SensorScanner } from './SensorScanner';

afterEach(() => jest.useRealTimers());

it('lists a sensor once although it is discovered repeatedly', async () => {
  const { services, fakes } = await openTestServices();
  fakes.heartRateSensor.setDevicesInRange([TEST_SENSOR, TEST_SENSOR]);

  await renderWithServices(services, <SensorScanner onSelect={jest.fn()} />);

  expect(await screen.findAllByText(TEST_SENSOR.name)).toHaveLength(1);
});

it('scans again after a failed scan', async () => {
  const { services, fakes } = await openTestServices();
  jest.spyOn(fakes.heartRateSensor, 'startScan').mockRejectedValueOnce(new Error('Scan failed'));
  await renderWithServices(services, <SensorScanner onSelect={jest.fn()} />);
  await screen.findByText("Couldn't scan");

  await pressButton('Scan again');

  expect(await screen.findByText(TEST_SENSOR.name)).toBeVisible();
});

it('ends a scan that finds nothing', async () => {
  const { services, fakes } = await openTestServices();
  fakes.heartRateSensor.setDevicesInRange([]);
  // React's `act` schedules its own work through these.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await renderWithServices(services, <SensorScanner onSelect={jest.fn()} />);

  await act(() => jest.advanceTimersByTime(SCAN_DURATION_MS));

  expect(screen.getByText('No sensors found')).toBeVisible();
  expect(fakes.heartRateSensor.isScanning).toBe(false);
});
