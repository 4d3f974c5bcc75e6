const {availableParallelism} = require('node:os');

/** Packages published as ES modules or as uncompiled React Native source. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@fortawesome/react-native-fontawesome',
  '@noble',
  '@notifee',
  'jose',
];

const ESBUILD_TRANSFORMER = '<rootDir>/test/support/jest/esbuildTransformer.js';

const SHARED_SETUP_FILES = [
  '<rootDir>/test/support/jest/setupMidnight.ts',
  '<rootDir>/test/support/jest/setupCleanup.ts',
];

const sharedConfig = {
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/jest/selectEmulators.ts'],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/build/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

const nodeConfig = {
  ...sharedConfig,
  transform: {'\\.(tsx?|js|md|html|pem)$': ESBUILD_TRANSFORMER},
};

module.exports = {
  testTimeout: 120_000,
  // `npm test` starts a set of emulators per worker, which needs a core of its own.
  maxWorkers: availableParallelism() >= 8 ? 4 : 2,
  // A worker keeps part of each test file's module registry.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(app|browser)/'],
      setupFilesAfterEnv: SHARED_SETUP_FILES,
    },
    {
      ...nodeConfig,
      displayName: 'browser',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/jest/buildPreview.ts',
      setupFilesAfterEnv: [
        ...SHARED_SETUP_FILES,
        '<rootDir>/test/support/jest/setupBrowser.ts',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
      testEnvironmentOptions: {
        customExportConditions: ['node', 'require', 'react-native'],
      },
      resolver: 'react-native-reanimated/jest/resolver.js',
      transform: {'\\.(md|html|pem)$': ESBUILD_TRANSFORMER},
      setupFiles: [
        ...sharedConfig.setupFiles,
        'react-native-gesture-handler/jestSetup.js',
      ],
      setupFilesAfterEnv: [
        ...SHARED_SETUP_FILES,
        '<rootDir>/test/support/jest/setupApp.ts',
      ],
    },
  ],
};
