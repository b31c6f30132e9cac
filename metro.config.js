const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server writes uploads into its directory, which would keep Metro's watcher busy.
config.resolver.blockList.push(new RegExp(`^${path.join(__dirname, 'server')}/`));

// Metro caches a file with its settings inlined, so other settings need another cache.
config.cacheVersion = `${process.env.EXPO_PUBLIC_API_URL} ${process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID}`;

module.exports = config;
