// These packages are published as ES modules or with untransformed JSX.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'pretty-bytes',
  'uuid',
]

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(server|build)/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  transform: {
    '\\.svg$': '<rootDir>/dev/testing/svgTransformer.js',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    // Babel loads this plugin itself.
    'node_modules/react-native-worklets/plugin/',
  ],
  // With a cold cache, the first render of a file transforms React Native.
  testTimeout: 120_000,
}
