const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const nativeWindOptions = require('../nativewind.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Files written by the server and by test runs must not trigger a rebuild.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /\/server\/(\.venv|var)\//,
  /\/(screenshots|test-results)\//,
];

module.exports = withNativeWind(config, nativeWindOptions);
