const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro sees only these, so a release cannot import from dev/ or test/.
  watchFolders: ['mobile', 'core', 'node_modules'].map(folder =>
    path.join(__dirname, '..', folder),
  ),
  // Babel inlines the address, and a cached file would keep the old one.
  cacheVersion: `server:${process.env.EVENWAY_SERVER_URL ?? ''}`,
});
