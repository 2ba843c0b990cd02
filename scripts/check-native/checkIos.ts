import type { InfoPlist } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { runCheck } from './runCheck';

/** docs/building.md gives the reason for each. */
const EXPECTED_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const EXPECTED_BACKGROUND_MODES = ['audio', 'bluetooth-central', 'location', 'processing'];

interface IosConfig {
  infoPlist: InfoPlist & { CFBundleDocumentTypes?: { LSItemContentTypes: string[] }[] };
  entitlements: object;
}

export function checkIos({ infoPlist, entitlements }: IosConfig): void {
  runCheck('iOS requests exactly the expected permissions: no microphone, no Always location', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
    assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  });

  runCheck('iOS declares exactly the expected background modes', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes?.sort(), EXPECTED_BACKGROUND_MODES);
  });

  runCheck('iOS has only the HealthKit entitlement: no iCloud, no push', () => {
    assert.deepEqual(entitlements, { 'com.apple.developer.healthkit': true });
  });

  runCheck('iOS allows http podcast feeds', () => {
    // Any further key, such as NSAllowsLocalNetworking, would make iOS ignore this one.
    assert.deepEqual(infoPlist.NSAppTransportSecurity, { NSAllowsArbitraryLoads: true });
  });

  runCheck('iOS offers the app for GPX files', () => {
    const contentTypes = infoPlist.CFBundleDocumentTypes?.flatMap((type) => type.LSItemContentTypes);
    assert.deepEqual(contentTypes, ['com.topografix.gpx']);
  });
}
