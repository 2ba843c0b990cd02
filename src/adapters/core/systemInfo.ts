import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import type { SystemInfo } from '@/ports/core';
import { APP_VERSION } from '../shared/appIdentity';

export function createSystemInfo(): SystemInfo {
  const { measurementSystem } = getLocales()[0];
  return {
    appVersion: APP_VERSION,
    regionUnits: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
    openSettings,
  };
}
