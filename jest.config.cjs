const shippedUncompiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  '@dr.pogodin',
  'p-timeout',
  'uuid',
];

// Jest runs what needs React Native. Plain-Node code runs under `node --test`.
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  testPathIgnorePatterns: ['<rootDir>/src/(api|flows|store/money)/'],
  transformIgnorePatterns: [`node_modules/(?!${shippedUncompiled.join('|')})`],
  // Each worker would compile React Native again.
  maxWorkers: 1,
  testTimeout: 60000,
};
