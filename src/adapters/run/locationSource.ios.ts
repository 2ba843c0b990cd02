import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { GpsMode } from '@/domain/profile/profile';
import type { Fix } from '@/domain/recording/types';
import type { LocationSource } from '@/ports/run';
import { convertLocation, getLocationAccess, watchForegroundPosition } from './foregroundLocation';

const TASK_NAME = 'farstride.runLocation';

/** iOS has no update interval, so the modes differ in accuracy. */
const ACCURACIES: Record<GpsMode, Location.Accuracy> = {
  high: Location.Accuracy.BestForNavigation,
  saver: Location.Accuracy.High,
};

/** Uses the task API: it is the only one that continues in the background on while-in-use permission. */
export function createLocationSource(): LocationSource {
  let trackingListener: ((fix: Fix) => void) | undefined;

  // An event for a task that is not yet defined would unregister it. Error events carry no data.
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    for (const location of data?.locations ?? []) {
      const fix = convertLocation(location);
      if (fix) trackingListener?.(fix);
    }
  });

  return {
    getAccess: getLocationAccess,
    watchPosition: watchForegroundPosition,

    async requestAccess() {
      if (await Location.hasServicesEnabledAsync()) await Location.requestForegroundPermissionsAsync();
      else await openSettings();
      return getLocationAccess();
    },

    async startTracking(mode, listener) {
      trackingListener = listener;
      // Omitting `distanceInterval` selects kCLDistanceFilterNone, so a standing runner still gets fixes.
      await Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: ACCURACIES[mode],
        activityType: Location.ActivityType.Fitness,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      });
    },

    async stopTracking() {
      trackingListener = undefined;
      // Stopping a task that is not registered throws.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
