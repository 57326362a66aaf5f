/** Packages published as ES modules or Flow, which Jest has to compile. */
const COMPILED = [
  '(@[^/]+/)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'three',
  'd3-',
  'internmap',
  'suncalc',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/tests/phone'],
  testMatch: ['<rootDir>/tests/phone/**/*.test.{js,jsx}'],
  // A first run compiles React Native, which on a slow machine outlasts the default.
  testTimeout: 240_000,
  cacheDirectory: '<rootDir>/.cache/jest',
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: { '^(.+)\\?raw$': '$1', '^three$': 'three/webgpu' },
  transform: {
    '\\.(jsx|mjs)$': 'babel-jest',
    '\\.lua$': '<rootDir>/tests/phone/support/luaTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${COMPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/phone/support/setup.js'],
};
