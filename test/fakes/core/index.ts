import { randomUUID } from 'node:crypto';
import type { CoreAdapters, HapticEvent, Haptics, SystemInfo } from '@/ports/core';
import type { Units } from '@/utils/units';
import { FakeClock } from './clock';
import { FakeAppStateMonitor, FakeNetworkMonitor } from './deviceState';
import { FakeFilePicker, FakeFileStorage, FakeShareSheet } from './files';
import { FakeKeyValueStorage } from './keyValueStorage';
import { FakeSqlConnection } from './sqlConnection';

class FakeHaptics implements Haptics {
  readonly playedEvents: HapticEvent[] = [];

  play(event: HapticEvent) {
    this.playedEvents.push(event);
  }
}

class FakeSystemInfo implements SystemInfo {
  appVersion = '1.0.0';
  regionUnits: Units = 'km';
  openSettingsCount = 0;

  readonly openSettings = async () => {
    this.openSettingsCount++;
  };
}

export type CoreFakes = ReturnType<typeof createCoreFakes>;

export function createCoreFakes() {
  const sqlConnection = new FakeSqlConnection();
  const fileStorage = new FakeFileStorage();
  const adapters = {
    clock: new FakeClock(),
    createId: (): string => randomUUID(),
    openSqlConnection: async () => sqlConnection,
    keyValueStorage: new FakeKeyValueStorage(),
    network: new FakeNetworkMonitor(),
    appState: new FakeAppStateMonitor(),
    haptics: new FakeHaptics(),
    system: new FakeSystemInfo(),
    fileStorage,
    filePicker: new FakeFilePicker(fileStorage),
    shareSheet: new FakeShareSheet(fileStorage),
  } satisfies CoreAdapters;
  return { ...adapters, sqlConnection };
}
