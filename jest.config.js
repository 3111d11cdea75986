// Without this, jest-expo replaces fetch with a stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = ['nanoid', 'make-plural', 'p-limit', 'yocto-queue', '@shopify/flash-list'];
const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  testTimeout: 120_000,
  // A worker retains about 25 MB per test file, and would otherwise run out of heap.
  workerIdleMemoryLimit: '512MB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  })),
};
