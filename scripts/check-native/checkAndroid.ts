import type { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { inspectAndroidLibraries, type AndroidLibraries } from './androidLibraries';
import { runCheck } from './runCheck';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

const SPEECH_MODULE_PATH =
  'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt';

/** docs/building.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACTIVITY_RECOGNITION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  'health.READ_HEALTH_DATA_IN_BACKGROUND',
  'health.READ_HEART_RATE',
  'health.READ_HEART_RATE_VARIABILITY',
  'health.READ_RESTING_HEART_RATE',
  'health.READ_SLEEP',
  'health.READ_VO2_MAX',
].map((name) => `android.permission.${name}`);

/** Applies Gradle's merge rule: the union of all manifests, minus what the app's manifest removes. */
function listMergedPermissions(manifest: Manifest, libraries: AndroidLibraries): string[] {
  const permissions = new Set(libraries.permissions);
  for (const { $ } of [
    ...(manifest['uses-permission-sdk-23'] ?? []),
    ...(manifest['uses-permission'] ?? []),
  ]) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
    else permissions.add($['android:name']);
  }
  return [...permissions].sort();
}

export function checkAndroid(manifest: Manifest): void {
  const libraries = inspectAndroidLibraries();
  const application = manifest.application?.[0];

  runCheck('Android requests exactly the expected permissions: no microphone, no background location', () => {
    assert.deepEqual(listMergedPermissions(manifest, libraries), EXPECTED_PERMISSIONS);
  });

  runCheck("Android runs Notifee's foreground service with the location type", () => {
    const service = application?.service?.find(({ $ }) => $['android:name'].startsWith('app.notifee.'));
    assert.deepEqual(service?.$, {
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': 'location',
      'tools:replace': 'android:foregroundServiceType',
    });
  });

  runCheck('Android excludes the data from backups and device transfers', () => {
    assert.equal(application?.$['android:allowBackup'], 'false');
    assert.equal(application?.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  runCheck('Android allows http podcast feeds', () => {
    assert.equal(application?.$['android:usesCleartextTraffic'], 'true');
  });

  runCheck('Android offers the app for GPX files', () => {
    const filterData = application?.activity?.[0]['intent-filter']?.flatMap(({ data }) => data ?? []);
    assert.ok(filterData?.some(({ $ }) => $['android:mimeType'] === 'application/gpx+xml'));
  });

  runCheck('Android compiles the patched expo-speech', () => {
    assert.ok(libraries.packagesBuiltFromSource.includes('expo-speech'), 'buildFromSource lacks expo-speech');
    const isPatched = !readFileSync(SPEECH_MODULE_PATH, 'utf8').includes('OnActivityDestroys');
    assert.ok(isPatched, `${SPEECH_MODULE_PATH} is not patched. Run "npm ci".`);
  });

  runCheck('Android does not link react-native-blob-util', () => {
    assert.ok(!libraries.packageNames.includes('react-native-blob-util'));
  });
}
