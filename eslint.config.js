const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The other directories of src/ that each layer may import. */
const LOWEST_LAYERS = ['domain', 'utils', 'constants'];
const SERVICE_LAYERS = ['services', 'store', 'ports', ...LOWEST_LAYERS];
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'providers', 'store', ...LOWEST_LAYERS],
  components: ['hooks', 'providers', ...SERVICE_LAYERS],
  hooks: ['providers', ...SERVICE_LAYERS],
  providers: SERVICE_LAYERS,
  services: ['database', ...SERVICE_LAYERS],
  database: ['ports', ...LOWEST_LAYERS],
  store: ['ports', ...LOWEST_LAYERS],
  adapters: ['ports', ...LOWEST_LAYERS],
  ports: LOWEST_LAYERS,
  domain: ['utils'],
  constants: [],
  utils: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...new Set([layer, ...allowedLayers])].map((name) => `./${name}`),
}));

const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(asset|audio|background-task|battery|constants|crypto|document-picker|file-system|haptics|keep-awake|' +
    'linking|localization|location|sensors|sharing|speech|sqlite|task-manager)|' +
    'react-native-(ble-manager|blob-util|health-connect|maps)|@notifee|@kingstinct|@react-native-(async-storage|community))',
  message: 'Only src/adapters may import a device library.',
};
const UI_LIBRARIES = { regex: '^(react|expo)', message: 'This layer runs without React.' };

const NETWORK_MESSAGE = 'Only src/adapters/podcasts may use the network.';
const NETWORK_LIBRARIES = { regex: '^(axios|expo/fetch)', message: NETWORK_MESSAGE };
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_SELECTORS = [
  `MemberExpression[object.name=/^(global|globalThis|self|ReactNativeBlobUtil)$/][property.name=/^(${NETWORK_GLOBALS.join('|')})$/]`,
  'ImportDeclaration[source.value=/^expo-file-system/] Identifier[name=/^(Download|Upload)Task$/]',
  'Identifier[name=/^(sendBeacon|downloadFileAsync|createDownloadTask|createUploadTask|upload|uploadAsync)$/]',
];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'Buffer'].map((name) => ({
  name,
  message: 'Hermes does not provide it.',
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'output', '**/dist', '**/.expo']),
  expoConfig,
  {
    rules: {
      // TypeScript checks imports, and these rules would parse every dependency to repeat that.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // React Native text is not HTML.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './src'], from: ['./dev', './test', './scripts', './bench'] },
          ],
        },
      ],
      ...restrictImports(DEVICE_LIBRARIES, NETWORK_LIBRARIES),
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS,
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...NETWORK_SELECTORS.map((selector) => ({ selector, message: NETWORK_MESSAGE })),
      ],
      'no-console': 'error',
    },
  },
  {
    files: ['src/{domain,database,services,utils}/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports(DEVICE_LIBRARIES, NETWORK_LIBRARIES, UI_LIBRARIES),
  },
  { files: ['src/adapters/**/*.{ts,tsx}'], rules: restrictImports(NETWORK_LIBRARIES) },
  {
    files: ['src/adapters/podcasts/**/*.ts'],
    rules: {
      'no-restricted-imports': 'off',
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-syntax': 'off',
    },
  },
  { files: ['src/adapters/**/*.test.ts'], rules: { 'no-restricted-globals': 'off' } },
  { files: ['src/utils/errors.ts'], rules: { 'no-console': 'off' } },
]);
