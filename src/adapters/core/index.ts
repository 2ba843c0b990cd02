import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { CoreAdapters } from '@/ports/core';
import { appStateMonitor } from './appStateMonitor';
import { excludeDataFromBackup } from './backupExclusion';
import { filePicker } from './filePicker';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { createNetworkMonitor } from './networkMonitor';
import { shareSheet } from './shareSheet';
import { APP_DATABASE_NAME, openSqliteConnection } from './sqliteConnection';
import { createSystemInfo } from './systemInfo';

export function createCoreAdapters(): CoreAdapters {
  return {
    clock: { now: () => Date.now() },
    createId: randomUUID,
    async openSqlConnection() {
      await excludeDataFromBackup();
      return openSqliteConnection(APP_DATABASE_NAME);
    },
    keyValueStorage: AsyncStorage,
    network: createNetworkMonitor(),
    appState: appStateMonitor,
    haptics,
    system: createSystemInfo(),
    fileStorage,
    filePicker,
    shareSheet,
  };
}
