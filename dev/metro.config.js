const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const repositoryRoot = path.resolve(__dirname, '..');

config.watchFolders = [repositoryRoot];
config.resolver.blockList = [config.resolver.blockList, /\/server\/(\.venv|content|var)\//].flat();

module.exports = config;
