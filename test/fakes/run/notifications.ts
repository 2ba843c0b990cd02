import type { NotificationContent, Notifications, RunNotificationAction } from '@/ports/notifications';
import { createEmitter } from '@/utils/emitter';
import { FakePermission } from './permission';

type RunStatusContent = Parameters<Notifications['showRunStatus']>[0];
type BatteryWarningContent = Parameters<Notifications['showBatteryWarning']>[0];

export class FakeNotifications extends FakePermission implements Notifications {
  /** The displayed run notification. */
  runStatus: RunStatusContent | null = null;
  runStatusUpdateCount = 0;
  readonly batteryWarnings: BatteryWarningContent[] = [];
  readonly workouts: NotificationContent[] = [];
  morningTrigger: { timestamp: number; content: NotificationContent } | null = null;
  private readonly runActions = createEmitter<RunNotificationAction>();
  private readonly morningListeners = new Set<() => Promise<void>>();
  readonly subscribeToRunActions = this.runActions.subscribe;
  readonly pressRunAction = this.runActions.emit;

  async showRunStatus(status: RunStatusContent) {
    this.runStatus = status;
    this.runStatusUpdateCount++;
  }

  async hideRunStatus() {
    this.runStatus = null;
  }

  async showBatteryWarning(warning: BatteryWarningContent) {
    this.batteryWarnings.push(warning);
  }

  async showWorkout(content: NotificationContent) {
    this.workouts.push(content);
  }

  async scheduleMorningTrigger(timestamp: number, content: NotificationContent) {
    this.morningTrigger = { timestamp, content };
  }

  async cancelMorningTrigger() {
    this.morningTrigger = null;
  }

  subscribeToMorningTrigger(listener: () => Promise<void>) {
    this.morningListeners.add(listener);
    return () => void this.morningListeners.delete(listener);
  }

  async fireMorningTrigger() {
    await Promise.all([...this.morningListeners].map((listener) => listener()));
  }

  async cancelAll() {
    this.runStatus = null;
    this.morningTrigger = null;
  }
}
