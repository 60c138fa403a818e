// `*.test.ts` runs on Node and `*.test.tsx` on the native preset. Emulator tests have their own config.

const expoPreset = require('jest-expo/jest-preset')

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'p-timeout',
]

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.ts$'],
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      transform: expoPreset.transform,
      testMatch: ['**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/testing/setupScreenTests.ts'],
    },
  ],
}
