import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordType,
} from 'react-native-health-connect';
import type { AppStateMonitor } from '@/ports/core';
import type { HealthAccess, HealthSource } from '@/ports/health';
import { getUngrantedStatus, recordPrompt } from '../shared/promptHistory';
import { readHeartRates, readMeasurements, readSleep } from './healthConnectRecords.android';

const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

/** From Android 14, Health Connect is part of the system. */
const BUILT_IN_API_LEVEL = 34;

const RECORD_TYPES: RecordType[] = [
  'Vo2Max',
  'RestingHeartRate',
  'HeartRateVariabilityRmssd',
  'SleepSession',
  'HeartRate',
];

const BACKGROUND_PERMISSION = { accessType: 'read', recordType: 'BackgroundAccessPermission' } as const;

/** Returns null when Health Connect can be used. */
async function getUnavailableReason(): Promise<HealthAccess | null> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return null;
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unsupported';
  // The remaining status covers both a missing and an outdated provider.
  return Number(Platform.Version) >= BUILT_IN_API_LEVEL ? 'update_required' : 'not_installed';
}

async function listGrantedTypes(): Promise<string[]> {
  await initialize();
  return (await getGrantedPermissions()).map(({ recordType }) => recordType);
}

async function getAccess(): Promise<HealthAccess> {
  const unavailableReason = await getUnavailableReason();
  if (unavailableReason) return unavailableReason;
  const grantedTypes = await listGrantedTypes();
  const grantedCount = RECORD_TYPES.filter((recordType) => grantedTypes.includes(recordType)).length;
  if (grantedCount === 0) return getUngrantedStatus('healthConnect');
  return grantedCount === RECORD_TYPES.length ? 'granted' : 'partial';
}

export function createHealthSource(appState: AppStateMonitor): HealthSource {
  return {
    storeName: 'Health Connect',
    getAccess,

    async requestAccess() {
      const unavailableReason = await getUnavailableReason();
      if (unavailableReason) return unavailableReason;
      await initialize();
      const readPermissions = RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType }) as const);
      await requestPermission([...readPermissions, BACKGROUND_PERMISSION]);
      await recordPrompt('healthConnect');
      return getAccess();
    },

    async openSettings() {
      // Without a provider, the settings intent has no receiver and throws in native code.
      if (await getUnavailableReason()) await openURL(PLAY_STORE_URL);
      else openHealthConnectSettings();
    },

    async isLocked() {
      if (appState.isForeground()) return false;
      return !(await listGrantedTypes()).includes(BACKGROUND_PERMISSION.recordType);
    },

    readMeasurements,
    readSleep,
    readHeartRates,
  };
}
