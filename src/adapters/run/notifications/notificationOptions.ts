import notifee, {
  AndroidImportance,
  AndroidStyle,
  type AndroidAction,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { escapeText } from 'entities';
import { Platform } from 'react-native';
import type { NotificationContent, RunNotificationAction } from '@/ports/notifications';

/** The drawable that expo-location's config plugin generates from `androidForegroundServiceIcon`. */
const SMALL_ICON = 'location_foreground_service_icon';

/** Each kind has one channel and at most one notification. The key is the id of both. */
const CHANNELS = {
  run: { name: 'Run in progress', importance: AndroidImportance.DEFAULT, vibration: false, badge: false },
  battery: { name: 'Low battery during a run', importance: AndroidImportance.HIGH },
  workout: { name: 'Workouts for your watch', importance: AndroidImportance.HIGH },
  morning: { name: 'Morning plan', importance: AndroidImportance.DEFAULT },
} satisfies Record<string, Omit<AndroidChannel, 'id'>>;

export const ACTION_TITLES: Record<RunNotificationAction, string> = {
  pause: 'Pause',
  resume: 'Resume',
  bookmark: 'Bookmark',
  enable_saver: 'Use battery saver',
};

export function createAndroidAction(action: RunNotificationAction): AndroidAction {
  return { title: ACTION_TITLES[action], pressAction: { id: action } };
}

/** On Android, Notifee parses every text as HTML. */
function convertToHtml(text: string): string {
  return escapeText(text).replaceAll('\n', '<br>');
}

/** Returns the options of the notification of `kind`, after creating its Android channel. */
export async function prepareNotification(
  kind: keyof typeof CHANNELS,
  { title, body }: NotificationContent,
  androidOptions: NotificationAndroid = {},
): Promise<Notification> {
  if (Platform.OS !== 'android') return { id: kind, title, body };

  await notifee.createChannel({ id: kind, ...CHANNELS[kind] });
  return {
    id: kind,
    title: convertToHtml(title),
    body: convertToHtml(body),
    android: {
      channelId: kind,
      smallIcon: SMALL_ICON,
      pressAction: { id: 'default' },
      // Notifee rejects a style with an empty text.
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: convertToHtml(body) } }),
      ...androidOptions,
    },
  };
}
