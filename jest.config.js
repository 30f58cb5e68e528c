const deviceTestPattern = '<rootDir>/src/device/**/*.test.js';

module.exports = {
  // A screen's first render transforms React Native's lazily required modules.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/device/'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
    },
    { displayName: 'ios', preset: 'jest-expo/ios', testMatch: [deviceTestPattern] },
    { displayName: 'android', preset: 'jest-expo/android', testMatch: [deviceTestPattern] },
  ].map((project) => ({ ...project, clearMocks: true })),
};
