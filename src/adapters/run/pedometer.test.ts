import { createPermissionResponse } from '@test/factories/permissions';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { pedometer } from './pedometer';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    getPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
  },
}));
const library = jest.mocked(Pedometer);

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  library.getPermissionsAsync.mockResolvedValue(createPermissionResponse());
  library.getStepCountAsync.mockResolvedValue({ steps: 5200 });
});

it('reads the step count between two times on iOS', async () => {
  expect(await pedometer.getStepCount(1000, 2000)).toBe(5200);
  expect(library.getStepCountAsync).toHaveBeenCalledWith(new Date(1000), new Date(2000));
});

it('returns null on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await pedometer.getStepCount(1000, 2000)).toBeNull();
});

it('returns null without permission', async () => {
  library.getPermissionsAsync.mockResolvedValue(createPermissionResponse({ granted: false }));

  expect(await pedometer.getStepCount(1000, 2000)).toBeNull();
});

it('returns null when the query fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  library.getStepCountAsync.mockRejectedValue(new Error('Query failed'));

  expect(await pedometer.getStepCount(1000, 2000)).toBeNull();
});

it('reports a refused request as denied', async () => {
  library.requestPermissionsAsync.mockResolvedValue(
    createPermissionResponse({ granted: false, canAskAgain: false }),
  );

  expect(await pedometer.requestPermission()).toBe('denied');
});
