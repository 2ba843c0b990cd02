import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { formatBytes } from '@/utils/formatCount';
import { calculateSum } from '@/utils/math';
import { runExpo } from './expoCli';
import { runCheck } from './runCheck';

const OUTPUT_DIRECTORY = 'output/native';
const PLATFORMS = ['ios', 'android'] as const;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

/** Module paths start at the project root. Only the entry point, src/, assets/ and packages may ship. */
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\./;

type Platform = (typeof PLATFORMS)[number];

/** The platform files that each bundle must resolve. They also prove that the module paths were read. */
const EXPECTED_MODULES: Record<Platform, string[]> = {
  ios: [
    '/src/adapters/core/backupExclusion.ios.ts',
    '/src/adapters/health/healthSource.ios.ts',
    '/src/adapters/run/locationSource.ios.ts',
  ],
  android: ['/src/adapters/health/healthSource.android.ts', '/src/adapters/run/locationSource.android.ts'],
};

/** Packages whose native code is not linked on the platform. */
const UNLINKED_PACKAGE_PATTERNS: Record<Platform, RegExp> = {
  ios: /\/react-native-health-connect\//,
  android: /\/react-native-(healthkit|nitro-modules|blob-util)\//,
};

interface ExportedFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function formatTotalSize(relativePaths: string[]): string {
  const sizes = [...new Set(relativePaths)].map((file) => statSync(path.join(OUTPUT_DIRECTORY, file)).size);
  return formatBytes(calculateSum(sizes));
}

function printSizes(platform: Platform, { bundle, assets }: ExportedFiles): void {
  const extensionSizes = [...new Set(assets.map(({ ext }) => ext))].map((extension) => {
    const paths = assets.filter(({ ext }) => ext === extension).map((asset) => asset.path);
    return `${extension} ${formatTotalSize(paths)}`;
  });
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `SIZE ${platform}: bundle ${formatTotalSize([bundle])}, assets ${assetSize} (${extensionSizes.join(', ')})`,
  );
}

function checkBundle(platform: Platform, bundlePath: string): void {
  const modulePaths: string[] = JSON.parse(readOutputFile(`${bundlePath}.map`).toString()).sources;
  const findModules = (pattern: RegExp): string[] => modulePaths.filter((file) => pattern.test(file));

  runCheck(`The ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(
      readOutputFile(bundlePath).toString('hex', 0, HERMES_MAGIC_HEX.length / 2),
      HERMES_MAGIC_HEX,
    );
  });

  runCheck(`The ${platform} bundle holds its platform's adapters`, () => {
    const missingModules = EXPECTED_MODULES[platform].filter((file) => !modulePaths.includes(file));
    assert.deepEqual(missingModules, []);
  });

  runCheck(`The ${platform} bundle holds nothing from dev/ or test/`, () => {
    assert.deepEqual(findModules(DEVELOPMENT_MODULE_PATTERN), []);
  });

  runCheck(`The ${platform} bundle holds no library of the other platform`, () => {
    assert.deepEqual(findModules(UNLINKED_PACKAGE_PATTERNS[platform]), []);
  });
}

/** Exports the production entry for both platforms, checks the modules of each bundle and prints the sizes. */
export function checkBundles(): void {
  console.log(`Exporting the bundles to ${OUTPUT_DIRECTORY}`);
  runExpo('export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY);
  const filesByPlatform: Record<Platform, ExportedFiles> = JSON.parse(
    readOutputFile('metadata.json').toString(),
  ).fileMetadata;
  for (const platform of PLATFORMS) {
    checkBundle(platform, filesByPlatform[platform].bundle);
    printSizes(platform, filesByPlatform[platform]);
  }
}
