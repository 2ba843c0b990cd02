import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { CoreAdapters, HapticEvent } from '@/ports/core';
import packageJson from '../../package.json';
import type { DevFeature } from '../devFeature';
import { appendLog } from '../panel/logStore';
import { simulatedAppState, simulatedClock, simulatedNetwork } from './device';
import { DeviceControls } from './DeviceControls';
import { browserFilePicker, browserShareSheet } from './fileDialogs';
import { browserFileStorage } from './fileStorage';
import { openPreviewConnection } from './sqlConnection';

const UNLOGGED_HAPTIC_EVENTS: HapticEvent[] = ['tap', 'selection'];

export const coreFeature: DevFeature<CoreAdapters> = {
  adapters: {
    clock: simulatedClock,
    createId: randomUUID,
    openSqlConnection: openPreviewConnection,
    keyValueStorage: AsyncStorage,
    network: simulatedNetwork,
    appState: simulatedAppState,
    haptics: {
      play(event) {
        if (!UNLOGGED_HAPTIC_EVENTS.includes(event)) appendLog('deviceEvents', `Vibration: ${event}`);
      },
    },
    system: {
      appVersion: packageJson.version,
      regionUnits: 'km',
      openSettings: async () => appendLog('deviceEvents', 'Opened the system settings'),
    },
    fileStorage: browserFileStorage,
    filePicker: browserFilePicker,
    shareSheet: browserShareSheet,
  },
  Controls: DeviceControls,
};
