const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server writes uploads into its directory, which would keep Metro's watcher busy.
config.resolver.blockList.push(new RegExp(`^${path.join(__dirname, 'server')}/`));

module.exports = config;
