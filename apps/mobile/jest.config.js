module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src'],
  testPathIgnorePatterns: ['\\.node\\.test\\.ts$'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify|uuid|saxen|excel-builder-vanilla))',
  ],
  testTimeout: 120_000,
};
