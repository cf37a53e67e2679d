// A zone with daylight saving time. Workers inherit it.
process.env.TZ = 'Europe/Berlin';
process.env.LC_ALL = 'en_US.UTF-8';

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-error-boundary',
  'gifted-charts-core',
  '@iconify-icons',
  '@gorhom',
];

const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/test'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

/** `*.test.ts` files run in plain Node. `*.test.tsx` files run under the iOS and Android presets. */
module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    { displayName: 'node', roots, testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
