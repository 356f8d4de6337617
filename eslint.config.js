import javascript from '@eslint/js';
import reactNativeConfig from '@react-native/eslint-config/flat';
import globals from 'globals';

const APP_FILES = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}', 'functions/shared/**/*.js'];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_MISSING_GLOBALS = [
  'structuredClone',
  'TextDecoder',
  'FinalizationRegistry',
  'crypto',
  'Buffer',
  'ReadableStream',
  'document',
  'window',
  'localStorage',
];
const HERMES_MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {property: 'formatRange'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  ...[
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'Segmenter',
    'Locale',
    'DisplayNames',
    'supportedValuesOf',
  ].map(property => ({object: 'Intl', property})),
];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Shipped code cannot import dev/, test/ or bench/.',
};
const SERVER_IMPORTS = {
  group: [
    '**/functions/*',
    '!**/functions/shared',
    'firebase-admin',
    'firebase-functions',
    'node:*',
  ],
  message: 'The app shares only functions/shared/ with the server.',
};
const PLATFORM_IMPORTS = {
  group: [
    '**/platform/**',
    '@notifee/*',
    '@invertase/*',
    '@react-native-*/*',
    ...[
      'compressor',
      'device-info',
      'fs',
      'geolocation-service',
      'image-picker',
      'keychain',
      'localize',
      'permissions',
      'share',
      'zip-archive',
    ].map(name => `react-native-${name}`),
  ],
  message: 'Native libraries arrive through the platform prop; use usePlatform().',
};
const FIREBASE_IMPORTS = {
  group: ['firebase/*'],
  message: 'Only src/sync/, src/services/ and src/config/ use Firebase.',
};
const SYNC_IMPORTS = {group: ['**/sync/**'], message: 'Reach src/sync/ through a service.'};
const UI_IMPORTS = {
  group: [
    'react',
    'react-native',
    'react-redux',
    ...['screens', 'components', 'navigation', 'hooks', 'context'].map(name => `**/${name}/**`),
  ],
  message: 'This layer cannot depend on the user interface.',
};
const SCREEN_IMPORTS = {
  group: ['**/screens/**'],
  message: 'Shared code cannot depend on a screen.',
};
const SERVICE_IMPORTS = {
  group: ['**/services/**'],
  message: 'This layer cannot depend on a service.',
};
const STORE_IMPORTS = {
  group: ['**/store/**'],
  message: 'Pure logic receives records as arguments.',
};
const APP_IMPORTS = {group: ['**/src/**'], message: 'functions/ is deployed without src/.'};
const BARREL_MODULES = [
  'lodash',
  'react-native-heroicons/outline',
  'react-native-heroicons/solid',
].map(name => ({name, message: 'Import by file: Metro does not tree-shake.'}));

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {paths: BARREL_MODULES, patterns: [DEV_IMPORTS, ...patterns]},
      ],
    },
  };
}

function restrictAppImports(files, patterns) {
  return restrictImports(files, [SERVER_IMPORTS, PLATFORM_IMPORTS, ...patterns]);
}

export default [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/']},
  javascript.configs.recommended,
  // The project has no Flow or TypeScript, so the preset's blocks for them are left out.
  ...reactNativeConfig.filter(
    ({plugins = {}}) => !plugins['ft-flow'] && !plugins['@typescript-eslint'],
  ),
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: {ecmaVersion: 'latest', globals: {...globals.es2025, ...globals.node}},
    rules: {
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-empty': 'error',
      curly: 'error',
    },
  },
  {
    files: ['dev/**/*.{js,jsx}', 'bench/**/*.js', 'test/browser/**/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['test/**/*.{js,jsx}'], languageOptions: {globals: globals.jest}},
  {
    files: APP_FILES,
    rules: {
      'no-console': 'error',
      // A phone reports text outside Text as an error, but the browser preview and Jest render it.
      'react-native/no-raw-text': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        ...HERMES_MISSING_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(entry => ({...entry, message: HERMES_MESSAGE})),
      ],
    },
  },
  restrictAppImports(APP_FILES, []),
  restrictImports(['index.js', 'src/platform/**/*.{js,jsx}'], [SERVER_IMPORTS, SCREEN_IMPORTS]),
  restrictAppImports(['src/{screens,navigation}/**/*.{js,jsx}'], [FIREBASE_IMPORTS, SYNC_IMPORTS]),
  restrictAppImports(
    ['src/{components,hooks,context}/**/*.{js,jsx}'],
    [FIREBASE_IMPORTS, SYNC_IMPORTS, SCREEN_IMPORTS],
  ),
  restrictAppImports(['src/services/**/*.js'], [UI_IMPORTS]),
  restrictAppImports(['src/sync/**/*.js'], [UI_IMPORTS, SERVICE_IMPORTS]),
  restrictAppImports(
    ['src/store/**/*.js'],
    [UI_IMPORTS, SERVICE_IMPORTS, SYNC_IMPORTS, FIREBASE_IMPORTS],
  ),
  restrictAppImports(
    ['src/{domain,utils}/**/*.js'],
    [UI_IMPORTS, SERVICE_IMPORTS, SYNC_IMPORTS, FIREBASE_IMPORTS, STORE_IMPORTS],
  ),
  restrictImports(['functions/**/*.js'], [APP_IMPORTS]),
  restrictAppImports(['functions/shared/**/*.js'], [APP_IMPORTS, UI_IMPORTS, FIREBASE_IMPORTS]),
];
