const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@?firebase',
  '@exodus',
  '@formatjs',
  '@noble',
  '@sentry',
  'dom[a-z-]+',
  'entities',
  'htmlparser2',
  'immer',
  'lucide-react-native',
  'pkce-challenge',
  'react-redux',
];

const transformOptions = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 60_000,
  // A worker retains memory from every test file that has loaded React Native.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...transformOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./jest.setup.js'],
      testMatch: ['<rootDir>/{src,dev,tests/acceptance,tests/agent,tests/sync}/**/*.test.{ts,tsx}'],
    },
    {
      ...transformOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/{functions/src,tests/native}/**/*.test.ts'],
    },
    {
      ...transformOptions,
      displayName: 'emulator',
      setupFilesAfterEnv: ['./tests/emulator/setup.ts'],
      testMatch: ['<rootDir>/tests/emulator/**/*.test.ts'],
    },
  ],
};
