const {version: babelRuntimeVersion} = require('@babel/runtime/package.json');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const babelConfig = require('./babel.config.cjs');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache doesn't notice a change to Babel's config by itself.
  cacheVersion: JSON.stringify(babelConfig),
  // Told which runtime is installed, Babel imports its newer helpers too, instead of copying them into each file.
  transformer: {enableBabelRuntime: babelRuntimeVersion},
});
