import { requestForegroundPermissionsAsync } from 'expo-location';
import { Location, LocationProfile, type Position, type PositionWatchHandle } from 'expo-location/next';
import type { GpsMode } from '@/domain/profile/profile';
import type { Fix } from '@/domain/recording/types';
import type { LocationSource } from '@/ports/run';
import { logError } from '@/utils/errors';
import { getLocationAccess, watchForegroundPosition } from './foregroundLocation';

/** Saver mode keeps a fix every 5 s or 10 m. Half of that interval lets either limit apply. */
const UPDATE_INTERVALS_S: Record<GpsMode, number> = { high: 1, saver: 2.5 };

/** The session's notification is mandatory. It stays static; the run's own notification has the details. */
const SESSION_OPTIONS = { notificationTitle: 'GPS is on for your run', stopOnTaskRemoved: false };

/** Returns null for a position of unknown accuracy. */
function convertPosition({ coordinates, altitude, horizontalAccuracy, timestamp }: Position): Fix | null {
  if (horizontalAccuracy === null) return null;
  const { latitude, longitude } = coordinates;
  return { lat: latitude, lon: longitude, ele: altitude, accuracyM: horizontalAccuracy, timestamp };
}

/** Uses a watcher in a background session, because the task API delays fixes through JobScheduler. */
export function createLocationSource(): LocationSource {
  // Garbage collection of the handle would stop the updates.
  let watcher: PositionWatchHandle | undefined;

  function disposeWatcher(): void {
    watcher?.dispose();
    watcher = undefined;
  }

  return {
    getAccess: getLocationAccess,
    watchPosition: watchForegroundPosition,

    async requestAccess() {
      await requestForegroundPermissionsAsync();
      // It shows no dialog when location services are already on.
      await Location.enableLocationServices();
      return getLocationAccess();
    },

    async startTracking(mode, listener) {
      disposeWatcher();
      // A receiver can stamp fixes with satellite time, while the run logic compares them with the phone's clock.
      let clockOffsetMs = Infinity;
      watcher = Location.watchPosition({
        profile: LocationProfile.FITNESS,
        onPosition(position) {
          const fix = convertPosition(position);
          if (!fix) return;
          // The smallest difference seen so far is the clocks' offset without the delivery delay.
          clockOffsetMs = Math.min(clockOffsetMs, Date.now() - fix.timestamp);
          listener({ ...fix, timestamp: fix.timestamp + clockOffsetMs });
        },
        onError: (error) => logError('trackLocation', error),
      });
      if (!watcher.withInterval(UPDATE_INTERVALS_S[mode]).restart()) {
        throw new Error(`The location provider rejected the request for mode ${mode}`);
      }
      await Location.ensureBackgroundSessionStarted(SESSION_OPTIONS);
    },

    async stopTracking() {
      disposeWatcher();
      await Location.stopBackgroundSession();
    },
  };
}
