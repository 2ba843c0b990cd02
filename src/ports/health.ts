import type { HeartRateReading, Measurement, SleepInterval, TimeRange } from '@/domain/health/types';
import type { Preferences } from '@/domain/profile/preferences';
import type { Workout } from '@/domain/workout/types';
import type { Unsubscribe } from '@/utils/emitter';
import type { PermissionStatus } from './core';

/**
 * `partial` means that only some data types are granted. iOS hides a denial: after the prompt it reports
 * `granted`, and reads return nothing.
 */
export type HealthAccess = PermissionStatus | 'partial' | 'not_installed' | 'update_required' | 'unsupported';

export type HealthMetric = 'vo2max' | 'resting_hr' | 'hrv';

/** The platform's health store. A read of a data type that is not granted returns no records. */
export interface HealthSource {
  /** "Apple Health", "Health Connect" */
  storeName: string;
  getAccess(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess>;
  /** Opens the screen where the runner changes the permissions, or installs or updates the store. */
  openSettings(): Promise<void>;
  /** True while reads are withheld: on a locked iPhone, and on Android in the background unless allowed. */
  isLocked(): Promise<boolean>;
  readMeasurements(metric: HealthMetric, range: TimeRange): Promise<Measurement[]>;
  readSleep(range: TimeRange): Promise<SleepInterval[]>;
  readHeartRates(range: TimeRange): Promise<HeartRateReading[]>;
}

/** Only `granted` allows scanning and connecting. */
export type BluetoothAccess = PermissionStatus | 'powered_off' | 'unsupported';

export interface SensorDevice {
  id: string;
  name: string;
}

export interface SensorListener {
  /** `bpm` is null while the sensor has no skin contact. */
  onHeartRate: (bpm: number | null) => void;
  /** Called when the link is lost, but not after `disconnect`. */
  onDisconnect: () => void;
}

/** Sensors with the Bluetooth heart rate service. */
export interface HeartRateSensor {
  /** Shows no prompt. */
  getAccess(): Promise<BluetoothAccess>;
  requestAccess(): Promise<BluetoothAccess>;
  /** Shows Android's dialog that switches Bluetooth on. iOS has none, so it opens the system settings. */
  requestPowerOn(): Promise<void>;
  /** Calls `listener` when Bluetooth is switched on or off. */
  subscribeToAccessChanges(listener: () => void): Unsubscribe;
  /** Reports sensors in range, possibly repeatedly, until `stopScan`. */
  startScan(onDiscover: (device: SensorDevice) => void): Promise<void>;
  stopScan(): Promise<void>;
  /** Rejects when the sensor does not answer in time. */
  connect(deviceId: string, listener: SensorListener): Promise<void>;
  /** Also cancels a pending `connect`. */
  disconnect(deviceId: string): Promise<void>;
}

export type WatchKind = NonNullable<Preferences['watch']>;

/** `handed_over` means that the phone accepted the workout. No path reports its arrival on the watch. */
export type WatchSendResult = 'handed_over' | 'not_paired' | 'notifications_denied';

export interface WatchLink {
  supportedWatches: readonly WatchKind[];
  /** Reports `not_paired` when `watch` is null or unsupported. Rejects when the handover fails. */
  sendWorkout(workout: Workout, watch: WatchKind | null): Promise<WatchSendResult>;
}

export interface HealthAdapters {
  healthSource: HealthSource;
  heartRateSensor: HeartRateSensor;
  watchLink: WatchLink;
}
