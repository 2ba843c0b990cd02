import notifee, {
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import type { AppStateMonitor, PermissionStatus } from '@/ports/core';
import type { Notifications, RunNotificationAction } from '@/ports/notifications';
import { logError } from '@/utils/errors';
import { createEventQueue } from '../../shared/eventQueue';
import { getUngrantedStatus, recordPrompt } from '../../shared/promptHistory';
import { ACTION_TITLES, createAndroidAction, prepareNotification } from './notificationOptions';
import { createRunStatusService } from './runStatusService';

/** On iOS, actions belong to a category that the notification names. */
const SAVER_CATEGORY = { id: 'saver', actions: [{ id: 'enable_saver', title: ACTION_TITLES.enable_saver }] };

function isRunAction(id: string): id is RunNotificationAction {
  return id in ACTION_TITLES;
}

async function getPermission(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  // Android reports DENIED before the first request too.
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : getUngrantedStatus('notifications');
}

/** It must be called while the entry point is evaluated, so that a headless start finds the handlers. */
export function createNotifications(appState: AppStateMonitor): Notifications {
  const runStatusService = createRunStatusService(appState);
  const runActions = createEventQueue<RunNotificationAction>();
  const morningTriggers = createEventQueue<void>();

  async function dispatchEvent({ type, detail }: Event): Promise<void> {
    const actionId = detail.pressAction?.id ?? '';
    if (type === EventType.ACTION_PRESS && isRunAction(actionId)) {
      await runActions.deliverEvent(actionId);
    } else if (type === EventType.DELIVERED && detail.notification?.id === 'morning') {
      await morningTriggers.deliverEvent();
    }
  }

  function handleEvent(event: Event): Promise<void> {
    return dispatchEvent(event).catch((error: unknown) => logError('handleNotificationEvent', error));
  }

  notifee.onForegroundEvent((event) => void handleEvent(event));
  notifee.onBackgroundEvent(handleEvent);

  return {
    ...runStatusService,
    getPermission,
    subscribeToRunActions: runActions.subscribe,
    subscribeToMorningTrigger: morningTriggers.subscribe,

    async requestPermission() {
      // On Android even a request that shows no prompt pauses the activity.
      if ((await getPermission()) === 'granted') return 'granted';
      await notifee.requestPermission({ badge: false, carPlay: false });
      await recordPrompt('notifications');
      return getPermission();
    },

    async showBatteryWarning({ offersSaverMode, ...content }) {
      const actions = offersSaverMode ? [createAndroidAction('enable_saver')] : [];
      const ios = offersSaverMode ? { categoryId: SAVER_CATEGORY.id } : {};
      await notifee.setNotificationCategories([SAVER_CATEGORY]);
      await notifee.displayNotification({
        ...(await prepareNotification('battery', content, { actions })),
        ios,
      });
    },

    async showWorkout(content) {
      await notifee.displayNotification(await prepareNotification('workout', content));
    },

    async scheduleMorningTrigger(timestamp, content) {
      // Without `alarmManager`, Android uses WorkManager, which needs no exact-alarm permission.
      await notifee.createTriggerNotification(await prepareNotification('morning', content), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        repeatFrequency: RepeatFrequency.DAILY,
      });
    },

    cancelMorningTrigger: () => notifee.cancelTriggerNotification('morning'),

    async cancelAll() {
      await runStatusService.hideRunStatus();
      await notifee.cancelAllNotifications();
    },
  };
}
