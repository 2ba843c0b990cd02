import type { Unsubscribe } from '@/utils/emitter';
import type { Units } from '@/utils/units';
import type { FilePicker, FileStorage, ShareSheet } from './files';
import type { SqlConnection } from './sql';

/** `denied` means that only the system settings can grant the permission; `undetermined` can be requested. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkState {
  isOnline: boolean;
  /** True on mobile data. */
  isMetered: boolean;
}

export interface NetworkMonitor {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface AppStateMonitor {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export type TouchHapticEvent = 'tap' | 'selection' | 'success' | 'error';
export type GuidanceHapticEvent = 'turn_left' | 'turn_right' | 'off_route' | 'on_route' | 'notice';
export type HapticEvent = TouchHapticEvent | GuidanceHapticEvent;

export interface Haptics {
  play(event: HapticEvent): void;
}

export interface SystemInfo {
  appVersion: string;
  /** The distance unit of the phone's region. */
  regionUnits: Units;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
}

export interface CoreAdapters {
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  openSqlConnection: () => Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  haptics: Haptics;
  system: SystemInfo;
  fileStorage: FileStorage;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
}
