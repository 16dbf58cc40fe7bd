export default {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/test/environment.cjs',
  testMatch: ['<rootDir>/{src,common,test}/**/*.test.js'],
  transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  transformIgnorePatterns: ['node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|@noble)/)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  // On a cold cache, the first screen test of a run also compiles React Native.
  testTimeout: 120_000,
};
