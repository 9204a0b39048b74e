module.exports = {
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  roots: ['<rootDir>/test/device'],
  setupFiles: ['<rootDir>/test/device/nativeModules.ts'],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: require.resolve('../../mobile/babel.config.cjs') },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@[^/]+/[^/]*react-native|uuid/))',
  ],
  clearMocks: true,
  maxWorkers: 2,
  // React Native loads its parts on first use, and a cold cache compiles them inside a test.
  testTimeout: 120_000,
};
