import { Platform } from 'react-native';
import { encodeAppleWorkout } from '@/domain/watch/appleWorkout';
import { encodeFitWorkout } from '@/domain/watch/fitWorkout';
import { describeWorkoutSteps } from '@/domain/watch/workoutText';
import type { CoreAdapters } from '@/ports/core';
import type { WatchKind, WatchLink } from '@/ports/health';
import type { Notifications } from '@/ports/notifications';

/** File names depend only on the session type, so each send replaces an earlier file. */
const WORKOUT_DIRECTORY = 'workouts';

export function createWatchLink(
  { clock, createId, fileStorage, shareSheet }: CoreAdapters,
  notifications: Notifications,
): WatchLink {
  const supportedWatches: WatchKind[] =
    Platform.OS === 'ios' ? ['apple', 'garmin', 'other'] : ['garmin', 'other'];

  async function shareWorkoutFile(fileName: string, bytes: Uint8Array, mimeType: string): Promise<void> {
    const path = `${WORKOUT_DIRECTORY}/${fileName}`;
    await fileStorage.writeBytes(path, bytes);
    await shareSheet.shareFile(path, { mimeType });
  }

  return {
    supportedWatches,

    async sendWorkout(workout, watch) {
      if (!watch || !supportedWatches.includes(watch)) return 'not_paired';
      const fileStem = `farstride-${workout.type}`;

      if (watch === 'apple') {
        const bytes = encodeAppleWorkout(workout, createId());
        await shareWorkoutFile(`${fileStem}.workout`, bytes, 'application/octet-stream');
      } else if (watch === 'garmin') {
        const bytes = encodeFitWorkout(workout, clock.now());
        await shareWorkoutFile(`${fileStem}.fit`, bytes, 'application/vnd.ant.fit');
      } else {
        if ((await notifications.requestPermission()) !== 'granted') return 'notifications_denied';
        await notifications.showWorkout(describeWorkoutSteps(workout));
      }
      return 'handed_over';
    },
  };
}
