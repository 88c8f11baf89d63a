const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro watches workspaces by default, and the app's source is not one.
config.watchFolders.push(join(__dirname, '../src'));

// An export inlines the port offset, which Metro's cache key does not otherwise include.
config.cacheVersion = `port-offset-${process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0}`;

module.exports = config;
