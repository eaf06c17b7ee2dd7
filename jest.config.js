// A time zone with daylight saving, so that the local-date tests cross real transitions.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@rneui',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  '@shopify/flash-list',
  'lucide-react-native',
];

const sharedOptions = { modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/.ci/'] };

function createNativeProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/nativeSetup.ts'],
  };
}

// `.test.ts` runs in plain Node, `.test.tsx` under the iOS preset, and `.platform.test.tsx` under
// the Android preset as well.
module.exports = {
  testTimeout: 120_000,
  // Each app-level test file loads the whole app, so a worker's heap grows from file to file.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    { ...sharedOptions, displayName: 'node', testMatch: ['**/*.test.ts'] },
    createNativeProject('ios', ['**/*.test.tsx']),
    createNativeProject('android', ['**/*.platform.test.tsx']),
  ],
};
