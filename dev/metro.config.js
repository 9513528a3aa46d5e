const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [productionConfig.projectRoot];
config.resolver.blockList = productionConfig.resolver.blockList;

module.exports = config;
