const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const releaseConfig = require('../../mobile/metro.config.cjs');

// A debug build requests index.bundle, which Metro resolves against projectRoot.
module.exports = mergeConfig(releaseConfig, {
  projectRoot: __dirname,
  watchFolders: [...releaseConfig.watchFolders, path.dirname(__dirname)],
});
