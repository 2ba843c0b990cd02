import { createStore } from 'zustand/vanilla';
import type { NotificationContent, Notifications, RunNotificationAction } from '@/ports/notifications';
import { createEmitter } from '@/utils/emitter';
import { createDevStore } from '../createDevStore';
import { appendLog } from '../panel/logStore';
import { permissionStore, requestPermission } from './permissions';

export interface DisplayedNotification extends NotificationContent {
  actions: RunNotificationAction[];
}

type NotificationTray = Record<'runStatus' | 'batteryWarning', DisplayedNotification | null>;

export const notificationTrayStore = createStore<NotificationTray>(() => ({
  runStatus: null,
  batteryWarning: null,
}));

export const morningTriggerStore = createDevStore<{ content: NotificationContent | null }>('morningTrigger', {
  content: null,
});

export const runActions = createEmitter<RunNotificationAction>();
const morningTriggers = createEmitter<void>();

function logNotification({ title, body }: NotificationContent): void {
  appendLog('deviceEvents', `Notification: ${title}. ${body}`);
}

async function clearTray(): Promise<void> {
  notificationTrayStore.setState(notificationTrayStore.getInitialState());
}

async function cancelMorningTrigger(): Promise<void> {
  morningTriggerStore.setState({ content: null });
}

export function isRunNotificationActive(): boolean {
  return notificationTrayStore.getState().runStatus?.actions.includes('pause') ?? false;
}

export function fireMorningTrigger(content: NotificationContent): void {
  logNotification(content);
  morningTriggers.emit();
}

export const simulatedNotifications: Notifications = {
  getPermission: async () => permissionStore.getState().notifications,
  requestPermission: () => requestPermission('notifications'),
  async showRunStatus({ isPaused, ...content }) {
    notificationTrayStore.setState({
      runStatus: { ...content, actions: [isPaused ? 'resume' : 'pause', 'bookmark'] },
    });
  },
  hideRunStatus: clearTray,
  async showBatteryWarning({ offersSaverMode, ...content }) {
    notificationTrayStore.setState({
      batteryWarning: { ...content, actions: offersSaverMode ? ['enable_saver'] : [] },
    });
  },
  subscribeToRunActions: runActions.subscribe,
  showWorkout: async (content) => logNotification(content),
  async scheduleMorningTrigger(_timestamp, content) {
    morningTriggerStore.setState({ content });
  },
  cancelMorningTrigger,
  subscribeToMorningTrigger: morningTriggers.subscribe,
  async cancelAll() {
    await clearTray();
    await cancelMorningTrigger();
  },
};
