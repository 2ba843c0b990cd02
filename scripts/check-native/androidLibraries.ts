import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { queryAndroidAutolinking } from './expoCli';

const MANIFEST_NAME = 'AndroidManifest.xml';

interface ExpoModules {
  configuration?: { buildFromSource?: string[] };
  modules: { packageName: string; projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

export interface AndroidLibraries {
  packageNames: string[];
  packagesBuiltFromSource: string[];
  /** What the libraries' manifests add when Gradle merges them into the app's. */
  permissions: string[];
}

/** Reads the source manifest and the manifest of each bundled archive, skipping Gradle's output. */
function readManifests(sourceDirectory: string): string[] {
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => !relativePath.split(path.sep).includes('build'))
    .flatMap((relativePath) => {
      const filePath = path.join(sourceDirectory, relativePath);
      if (filePath.endsWith(path.join('main', MANIFEST_NAME))) return readFileSync(filePath, 'utf8');
      if (!filePath.endsWith('.aar')) return [];
      const entries = unzipSync(readFileSync(filePath), { filter: ({ name }) => name === MANIFEST_NAME });
      return strFromU8(entries[MANIFEST_NAME]);
    });
}

function parsePermissions(manifestXml: string): string[] {
  const tagNames = ['uses-permission', 'uses-permission-sdk-23'];
  const parser = new XMLParser({ ignoreAttributes: false, isArray: (tagName) => tagNames.includes(tagName) });
  const { manifest } = parser.parse(manifestXml);
  return tagNames.flatMap((tagName) => manifest[tagName] ?? []).map((element) => element['@_android:name']);
}

export function inspectAndroidLibraries(): AndroidLibraries {
  const { modules, configuration } = queryAndroidAutolinking<ExpoModules>('resolve');
  const { dependencies } = queryAndroidAutolinking<ReactNativeModules>('react-native-config');
  const sourceDirectories = [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  return {
    packageNames: [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)],
    packagesBuiltFromSource: configuration?.buildFromSource ?? [],
    permissions: sourceDirectories.flatMap(readManifests).flatMap(parsePermissions),
  };
}
