import type { GpsMode } from '@/domain/profile/profile';
import type { Fix } from '@/domain/recording/types';
import type { Unsubscribe } from '@/utils/emitter';
import type { PermissionStatus } from './core';
import type { Notifications } from './notifications';

/** Only `granted` allows a run. */
export type LocationAccess = PermissionStatus | 'approximate' | 'services_disabled';

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Offers to switch on location services when they are off, and requests while-in-use permission. */
  requestAccess(): Promise<LocationAccess>;
  /**
   * Delivers fixes until `stopTracking`, also with the screen off. The first call must be made in the
   * foreground. A further call replaces `mode` and `listener`.
   */
  startTracking(mode: GpsMode, listener: (fix: Fix) => void): Promise<void>;
  /** Also ends tracking that the OS resumed from an earlier process. */
  stopTracking(): Promise<void>;
  /** Delivers fixes in the foreground only, independently of tracking. */
  watchPosition(listener: (fix: Fix) => void): Unsubscribe;
}

export interface BatteryState {
  /** From 0 to 1; null when unknown. */
  level: number | null;
  isCharging: boolean;
}

export interface Battery {
  /** Level events do not fire in the background, so callers poll. */
  getState(): Promise<BatteryState>;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): Promise<void>;
}

export interface Pedometer {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns null without permission and where the platform keeps no step history. */
  getStepCount(startTime: number, endTime: number): Promise<number | null>;
}

export interface RunAdapters {
  location: LocationSource;
  notifications: Notifications;
  battery: Battery;
  keepAwake: KeepAwake;
  pedometer: Pedometer;
}
