import type { Unsubscribe } from '@/utils/emitter';
import type { PermissionStatus } from './core';

export interface NotificationContent {
  title: string;
  body: string;
}

export type RunNotificationAction = 'pause' | 'resume' | 'bookmark' | 'enable_saver';

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Starts or updates Android's foreground service notification, with Pause or Resume and Bookmark.
   * It does nothing on iOS, and while Android forbids the start: in the background or without location.
   */
  showRunStatus(status: NotificationContent & { isPaused: boolean }): Promise<void>;
  /** Stops the foreground service and removes the run's notifications. Await `showRunStatus` first. */
  hideRunStatus(): Promise<void>;
  /** `offersSaverMode` adds the `enable_saver` action. */
  showBatteryWarning(warning: NotificationContent & { offersSaverMode: boolean }): Promise<void>;
  /** An action that is pressed while nobody subscribes is delivered to the next subscriber. */
  subscribeToRunActions(listener: (action: RunNotificationAction) => void): Unsubscribe;
  /** Posts the workout steps for a watch to mirror. */
  showWorkout(content: NotificationContent): Promise<void>;
  /** Replaces the morning trigger with one that fires at `timestamp` and then daily. */
  scheduleMorningTrigger(timestamp: number, content: NotificationContent): Promise<void>;
  cancelMorningTrigger(): Promise<void>;
  /** The OS keeps the process alive until the listener's promise settles. Backgrounded iOS never calls it. */
  subscribeToMorningTrigger(listener: () => Promise<void>): Unsubscribe;
  /** Removes every displayed and scheduled notification. */
  cancelAll(): Promise<void>;
}
