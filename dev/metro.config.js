const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const rootConfig = require('../metro.config');

// Lazy bundling cannot serve modules from outside the project root, which is dev/.
process.env.EXPO_NO_METRO_LAZY = '1';

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;

module.exports = config;
