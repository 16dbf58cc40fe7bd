const {version: babelRuntimeVersion} = require('@babel/runtime/package.json');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Told which runtime is installed, Babel imports its newer helpers too, instead of copying them into each file.
  transformer: {enableBabelRuntime: babelRuntimeVersion},
});
