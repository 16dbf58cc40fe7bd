module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first plugin. The worklets plugin has to come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Leaves the parts of Paper that we don't use out of a release.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
