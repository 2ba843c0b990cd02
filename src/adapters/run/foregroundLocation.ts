import * as Location from 'expo-location';
import type { Fix } from '@/domain/recording/types';
import type { LocationAccess } from '@/ports/run';
import type { Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/errors';
import { convertPermission } from '../shared/expoPermission';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Returns null for an invalid position. iOS marks invalid values with a negative accuracy. */
export function convertLocation({ coords, timestamp }: Location.LocationObject): Fix | null {
  if (coords.accuracy === null || coords.accuracy < 0) return null;
  const hasAltitude = (coords.altitudeAccuracy ?? 0) > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    ele: hasAltitude ? coords.altitude : null,
    accuracyM: coords.accuracy,
    timestamp: Math.round(timestamp),
  };
}

export async function getLocationAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'services_disabled';
  const permission = await Location.getForegroundPermissionsAsync();
  const isApproximate = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return permission.granted && isApproximate ? 'approximate' : convertPermission(permission);
}

export function watchForegroundPosition(listener: (fix: Fix) => void): Unsubscribe {
  const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
    const fix = convertLocation(location);
    if (fix) listener(fix);
  }).catch((error: unknown) => logError('watchPosition', error));
  return () => void pendingSubscription.then((subscription) => subscription?.remove());
}
