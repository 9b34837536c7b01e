const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const projectRoot = path.dirname(require.resolve('./package.json'));
const config = getDefaultConfig(projectRoot);
config.watchFolders = [path.dirname(projectRoot)];
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\./].flat();

module.exports = config;
