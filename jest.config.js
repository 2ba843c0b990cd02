const iosPreset = require('jest-expo/ios/jest-preset');

/** Dependencies that are published only as ES modules or as untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@notifee',
  '@shopify/flash-list',
  '@exodus/bytes',
  '@hookform',
  'encoding-sniffer',
  'entities',
  'fit-file-parser',
  'flatbush',
  'flatqueue',
  'pbf',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/plugins'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    ...iosPreset.transformIgnorePatterns.slice(1),
  ],
};

/** Components, screens and adapters run under a platform preset. `*.ios.test.ts` runs only under iOS. */
function createPlatformProject(platform, otherPlatform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/src/adapters/**/*.test.ts'],
    testPathIgnorePatterns: [`\\.(node|${otherPlatform})\\.test\\.`],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setUpPlatform.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/src/adapters/**', '**/*.node.test.ts'],
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
};
