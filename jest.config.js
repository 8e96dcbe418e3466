const expoPreset = require('jest-expo/android/jest-preset');

const [untransformedPackages, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/network/'],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/android/'],
  // nanoevents ships only as an ES module.
  transformIgnorePatterns: [
    untransformedPackages.replace('(?!(', '(?!(nanoevents|'),
    ...otherIgnorePatterns,
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.ts'],
  // The first render of a test file compiles the whole app.
  testTimeout: 120_000,
};
