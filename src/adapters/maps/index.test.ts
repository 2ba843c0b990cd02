import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createMapAdapters } from '.';

jest.mock('react-native-maps', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

describe('createMapAdapters', () => {
  it('provides the Google map when this platform has a key', () => {
    Constants.expoConfig!.extra = { googleMaps: { [Platform.OS]: true } };

    expect(createMapAdapters().mapView).not.toBeNull();
  });

  it('provides no tile map when only the other platform has a key', () => {
    Constants.expoConfig!.extra = { googleMaps: { ios: true, android: true, [Platform.OS]: false } };

    expect(createMapAdapters().mapView).toBeNull();
  });
});
