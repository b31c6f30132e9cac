const androidPreset = require('jest-expo/android/jest-preset');

// The tests must not depend on the machine's time zone or on a developer's .env file.
process.env.TZ = 'UTC';
process.env.EXPO_PUBLIC_API_URL = 'https://api.dozen.test';

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
  moduleNameMapper: {
    // These resolve to browser and ES module builds under the react-native export condition.
    '^axios$': require.resolve('axios'),
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    ...androidPreset.moduleNameMapper,
  },
  modulePathIgnorePatterns: ['<rootDir>/(server|e2e|android|dev/dist)/'],
  // A suite's first render transforms every route while the cache is cold.
  testTimeout: 60_000,
};
