import { createPermissionResponse } from '@test/factories/permissions';
import { flushPromises } from '@test/waitUntil';
import * as Location from 'expo-location';
import { convertLocation, getLocationAccess, watchForegroundPosition } from './foregroundLocation';

jest.mock('expo-location');
const library = jest.mocked(Location);

const GRANTED = createPermissionResponse();

function createLocation(overrides: Partial<Location.LocationObjectCoords> = {}): Location.LocationObject {
  const position = { latitude: 57.7, longitude: 11.9, altitude: 42, heading: null, speed: null };
  return { coords: { ...position, accuracy: 6, altitudeAccuracy: 3, ...overrides }, timestamp: 1000.4 };
}

describe('getLocationAccess', () => {
  it.each<[string, string, Location.LocationPermissionResponse]>([
    ['granted', 'precise permission', { ...GRANTED, android: { accuracy: 'fine' } }],
    ['approximate', 'coarse permission', { ...GRANTED, android: { accuracy: 'coarse' } }],
    ['approximate', 'reduced accuracy', { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
    ['undetermined', 'a refusal that allows another prompt', createPermissionResponse({ granted: false })],
    ['denied', 'a final refusal', createPermissionResponse({ granted: false, canAskAgain: false })],
  ])('returns %s for %s', async (expectedAccess, _title, permission) => {
    library.hasServicesEnabledAsync.mockResolvedValue(true);
    library.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await getLocationAccess()).toBe(expectedAccess);
  });

  it('reports disabled location services despite the permission', async () => {
    library.hasServicesEnabledAsync.mockResolvedValue(false);
    library.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await getLocationAccess()).toBe('services_disabled');
  });
});

describe('convertLocation', () => {
  it('returns a fix with a whole timestamp', () => {
    expect(convertLocation(createLocation())).toEqual({
      lat: 57.7,
      lon: 11.9,
      ele: 42,
      accuracyM: 6,
      timestamp: 1000,
    });
  });

  it.each([-1, null])('rejects a position with accuracy %s', (accuracy) => {
    expect(convertLocation(createLocation({ accuracy }))).toBeNull();
  });

  it('drops an invalid altitude', () => {
    expect(convertLocation(createLocation({ altitudeAccuracy: -1 }))).toMatchObject({ ele: null });
  });
});

describe('watchForegroundPosition', () => {
  it('requests no distance filter and no system dialog', () => {
    library.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });

    watchForegroundPosition(jest.fn());

    expect(library.watchPositionAsync.mock.lastCall?.[0]).toMatchObject({
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  it('removes a watcher that is unsubscribed before it has started', async () => {
    const subscription = { remove: jest.fn() };
    library.watchPositionAsync.mockResolvedValue(subscription);
    const unsubscribe = watchForegroundPosition(jest.fn());

    unsubscribe();
    await flushPromises();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
