const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-ai/apple',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-config',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-share',
  'react-native-tcp-socket',
  'react-native-webview',
];

/** Dependencies bring Node's types into the type check, so it accepts these, which fail only on a phone. */
const MISSING_ON_PHONE = 'Hermes and React Native do not implement it.';
const RESTRICTED_GLOBALS = [
  { name: 'URL', message: 'Use src/domain/url.ts.' },
  ...['Buffer', 'crypto', 'ReadableStream', 'structuredClone', 'TextDecoder'].map(name => ({
    name,
    message: MISSING_ON_PHONE,
  })),
];
const RESTRICTED_PROPERTIES = [
  { object: 'AbortSignal' },
  { object: 'signal', property: 'reason' },
  { property: 'throwIfAborted' },
].map(property => ({ ...property, message: MISSING_ON_PHONE }));

const USER_INTERFACE = ['./src/screens', './src/navigation', './src/components', './src/hooks'];

/** Each zone forbids files in `target` to import from `from`. */
const IMPORT_ZONES = [
  { target: ['./src', './functions', './App.tsx', './index.js'], from: ['./dev', './tests'] },
  // Firebase deploys only functions/, so the two files that the app shares with the server live there.
  { target: './src', from: './functions/src', except: ['./ai/modelRequest.ts', './ai/prompts.ts'] },
  { target: './functions', from: './src' },
  { target: './src/domain', from: './src', except: ['./domain'] },
  { target: './src/services', from: ['./src/redux', ...USER_INTERFACE] },
  { target: './src/redux', from: USER_INTERFACE },
  { target: ['./src/components', './src/hooks'], from: './src/screens' },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['build/', 'coverage/', 'functions/lib/', 'vendor/', 'ios/', 'android/'],
  rules: {
    curly: 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
  },
  overrides: [
    {
      files: ['src/**', 'functions/src/**', 'App.tsx', './index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      },
      plugins: ['@typescript-eslint'],
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/services/device/**', '*.test.*'],
      rules: {
        'no-restricted-imports': ['error', ...NATIVE_ONLY_PACKAGES],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-globals': ['error', ...RESTRICTED_GLOBALS],
        'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      },
    },
    {
      files: ['functions/src/ai/{modelRequest,prompts}.ts'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ImportDeclaration[importKind!="type"]',
            message: 'The app bundles this file, so it may import only types.',
          },
        ],
      },
    },
    {
      files: ['dev/**', 'tests/**', 'functions/**', '*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
