module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  roots: ['<rootDir>/test/device'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/device/nativeModules.ts',
  ],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: require.resolve('../../mobile/babel.config.cjs') },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@[^/]+/[^/]*react-native|@react-navigation|@reduxjs|@?redux-saga|react-redux|immer|uuid/))',
  ],
  clearMocks: true,
  maxWorkers: 2,
  // React Native loads its parts on first use, and a cold cache compiles them inside a test.
  testTimeout: 120_000,
};
