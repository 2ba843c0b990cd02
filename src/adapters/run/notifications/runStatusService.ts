import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidVisibility,
  type NotificationAndroid,
} from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import type { AppStateMonitor } from '@/ports/core';
import type { Notifications } from '@/ports/notifications';
import { createAndroidAction, prepareNotification } from './notificationOptions';

const SERVICE_OPTIONS: NotificationAndroid = {
  asForegroundService: true,
  foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
  category: AndroidCategory.NAVIGATION,
  visibility: AndroidVisibility.PUBLIC,
  ongoing: true,
  autoCancel: false,
  onlyAlertOnce: true,
};

/** Android's foreground service. Its headless task keeps JavaScript timers running with the screen off. */
export function createRunStatusService(
  appState: AppStateMonitor,
): Pick<Notifications, 'showRunStatus' | 'hideRunStatus'> {
  let isRunning = false;
  let endHeadlessTask: (() => void) | undefined;

  notifee.registerForegroundService(async () => {
    if (isRunning) await new Promise<void>((resolve) => (endHeadlessTask = resolve));
  });

  /** A forbidden start throws inside the native service, which ends the process. */
  async function canStartService(): Promise<boolean> {
    if (Platform.OS !== 'android' || !appState.isForeground()) return false;
    return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION);
  }

  return {
    async showRunStatus(status) {
      if (!isRunning && !(await canStartService())) return;
      const actions = [
        createAndroidAction(status.isPaused ? 'resume' : 'pause'),
        createAndroidAction('bookmark'),
      ];
      const notification = await prepareNotification('run', status, { ...SERVICE_OPTIONS, actions });
      isRunning = true;
      await notifee.displayNotification(notification);
    },

    async hideRunStatus() {
      isRunning = false;
      await notifee.stopForegroundService();
      endHeadlessTask?.();
      await notifee.cancelDisplayedNotifications(['run', 'battery']);
    },
  };
}
