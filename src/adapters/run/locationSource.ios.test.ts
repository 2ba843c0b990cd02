import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { defineTask, type TaskManagerError } from 'expo-task-manager';
import { createLocationSource } from './locationSource.ios';

jest.mock('expo-linking');
jest.mock('expo-location');
jest.mock('expo-task-manager');
const library = jest.mocked(Location);

function emitTaskEvent(data: object | null, error: TaskManagerError | null = null) {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.calls[0];
  return executeTask({ data, error, executionInfo: { eventId: 'event', taskName } });
}

beforeEach(() => jest.resetAllMocks());

it('defines the task before tracking starts', () => {
  createLocationSource();

  expect(defineTask).toHaveBeenCalledWith('farstride.runLocation', expect.any(Function));
});

it.each([
  ['high', Location.Accuracy.BestForNavigation],
  ['saver', Location.Accuracy.High],
] as const)('tracks in %s mode without pauses or a distance filter', async (mode, accuracy) => {
  await createLocationSource().startTracking(mode, jest.fn());

  expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith('farstride.runLocation', {
    accuracy,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
});

it('delivers each location of a batch', async () => {
  const listener = jest.fn();
  await createLocationSource().startTracking('high', listener);
  const coords = { latitude: 57.7, longitude: 11.9, accuracy: 5 };

  await emitTaskEvent({ locations: [1000, 2000].map((timestamp) => ({ coords, timestamp })) });

  expect(listener.mock.calls.map(([fix]) => fix.timestamp)).toEqual([1000, 2000]);
});

it('delivers nothing for an error event', async () => {
  const listener = jest.fn();
  await createLocationSource().startTracking('high', listener);

  await emitTaskEvent(null, { code: 0, message: 'kCLErrorLocationUnknown' });

  expect(listener).not.toHaveBeenCalled();
});

it('stops a task that an earlier process registered', async () => {
  library.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await createLocationSource().stopTracking();

  expect(library.stopLocationUpdatesAsync).toHaveBeenCalledWith('farstride.runLocation');
});

it('does not stop a task that is not registered', async () => {
  library.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await createLocationSource().stopTracking();

  expect(library.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('opens the system settings when location services are off', async () => {
  library.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await createLocationSource().requestAccess()).toBe('services_disabled');
  expect(openSettings).toHaveBeenCalledTimes(1);
});
