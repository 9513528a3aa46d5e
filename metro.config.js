const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The input rules that the app imports from server/ use the app's packages.
config.resolver.blockList.push(/[\\/]server[\\/]node_modules[\\/]/);

module.exports = config;
