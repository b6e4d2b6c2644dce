module.exports = {
  globalSetup: './test/start-server.mjs',
  globalTeardown: './test/stop-server.mjs',
  maxWorkers: 2,

  // The first test of a run waits for Babel to transform React Native.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/native-libraries.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|standard-navigation|lucide-react-native|quick-lru|suncalc)',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
  })),
};
