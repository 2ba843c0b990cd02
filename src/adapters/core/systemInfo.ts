import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import type { SystemInfo } from '@/ports/core';
import Constants from 'expo-constants';

export function createSystemInfo(): SystemInfo {
  const { measurementSystem } = getLocales()[0];
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    regionUnits: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
    openSettings,
  };
}
