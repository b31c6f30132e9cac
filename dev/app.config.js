const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.join(__dirname, '..'), { isPublicConfig: true, skipPlugins: true });

// The native project is built from the root, so this one needs no icon and no plugins.
module.exports = { ...exp, platforms: ['android', 'web'], icon: undefined, plugins: [] };
