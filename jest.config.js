const reactNativePreset = require('@react-native/jest-preset');

// Date tests cover British Summer Time, whatever the zone of the machine.
process.env.TZ = 'Europe/London';

const ES_MODULE_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'p-timeout',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

const sharedConfig = {
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

module.exports = {
  maxWorkers: '100%',
  // With a cold cache, the first screen test also waits for React Native to be transformed.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/', '<rootDir>/tests/backend/'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpClock.js'],
    },
    {
      ...sharedConfig,
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
      resolver: '<rootDir>/tests/support/resolver.js',
      transform: { ...reactNativePreset.transform, ...sharedConfig.transform },
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/tests/support/setUpClock.js',
        '<rootDir>/tests/support/setUpUiTests.js',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'backend',
      testMatch: ['<rootDir>/tests/backend/**/*.test.ts'],
    },
  ],
};
