const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The app's code and node_modules are outside this project's root.
config.watchFolders = [path.join(__dirname, '..')];
config.resolver.blockList = rootConfig.resolver.blockList;

module.exports = config;
