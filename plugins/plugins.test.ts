import { compileModsAsync, type ConfigPlugin } from 'expo/config-plugins';
import { XMLParser } from 'fast-xml-parser';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';
const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:name=".MainApplication" />
</manifest>`;

let projectRoot: string;

function getAndroidPath(relativePath: string) {
  return path.join(projectRoot, 'android', relativePath);
}

function countOccurrences(relativePath: string, text: string) {
  return readFileSync(getAndroidPath(relativePath), 'utf8').split(text).length - 1;
}

async function applyPlugin(modulePath: string) {
  const plugin: ConfigPlugin = createRequire(__filename)(modulePath);
  await compileModsAsync(plugin({ name: 'App', slug: 'app' }), { projectRoot, platforms: ['android'] });
}

beforeEach(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'farstride-plugin-'));
  mkdirSync(path.dirname(getAndroidPath(MANIFEST_PATH)), { recursive: true });
  writeFileSync(getAndroidPath(MANIFEST_PATH), MANIFEST);
  writeFileSync(getAndroidPath('build.gradle'), '');
});

afterEach(() => rmSync(projectRoot, { recursive: true }));

it("adds Notifee's service and Maven repository once, however often it runs", async () => {
  await applyPlugin('./withNotifee');
  await applyPlugin('./withNotifee');

  expect(countOccurrences(MANIFEST_PATH, 'app.notifee.core.ForegroundService')).toBe(1);
  expect(countOccurrences('build.gradle', '@notifee/react-native/android/libs')).toBe(1);
});

it.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', async (section) => {
  await applyPlugin('./withDataExtractionRules');

  const xml = readFileSync(getAndroidPath('app/src/main/res/xml/data_extraction_rules.xml'));
  const rules = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(xml);
  expect(rules['data-extraction-rules'][section].exclude).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
  );
});
