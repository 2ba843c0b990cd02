import { createStore, type StoreApi } from 'zustand/vanilla';
import { openDatabase, type Database } from '@/database/database';
import type { Adapters } from '@/ports';
import type { HapticEvent, NetworkState } from '@/ports/core';
import { createDataChanges, type DataChanges } from './dataChanges';
import { createFileSharing, type FileSharing } from './fileSharing';
import { loadSettingsService, type SettingsService } from './settingsService';

/** What every feature's services are built on. */
export interface CoreServices {
  adapters: Adapters;
  database: Database;
  dataChanges: DataChanges;
  settings: SettingsService;
  networkStore: StoreApi<NetworkState>;
  fileSharing: FileSharing;
  /** Does nothing while the haptics setting is off. */
  playHaptic: (event: HapticEvent) => void;
}

/** A feature that holds state in memory or works in the background. */
export interface Lifecycle {
  /** Loads all state from storage and subscribes. It runs at launch and again after each `stop`. */
  start(): Promise<void>;
  /** Ends all background work, waits for pending writes and clears the state in memory. */
  stop(): Promise<void>;
}

export async function openCoreServices(adapters: Adapters): Promise<CoreServices> {
  const [settings, networkState] = await Promise.all([
    loadSettingsService(adapters),
    adapters.network.getState(),
  ]);
  const database = await openDatabase(await adapters.openSqlConnection());
  const networkStore = createStore(() => networkState);
  adapters.network.subscribe((state) => networkStore.setState(state));

  return {
    adapters,
    database,
    dataChanges: createDataChanges(),
    settings,
    networkStore,
    fileSharing: createFileSharing(adapters),
    playHaptic(event) {
      if (settings.getPreferences().haptics) adapters.haptics.play(event);
    },
  };
}
