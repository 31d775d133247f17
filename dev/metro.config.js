const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// PORT is the dev server's setting. Only EXPO_PUBLIC_ variables reach the bundle.
process.env.EXPO_PUBLIC_API_PORT = process.env.PORT ?? '8000';

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.resolve(__dirname, '..');

config.watchFolders = [repositoryRoot];
config.resolver.blockList = [config.resolver.blockList, /\/server\/(\.venv|content|var)\//].flat();

module.exports = config;
