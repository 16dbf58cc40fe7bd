module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first plugin. The worklets plugin has to come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  env: {
    production: {
      // Shorter boilerplate around each of a release's 3,000 modules, and around each class.
      assumptions: {enumerableModuleMeta: true, noClassCalls: true},
      // Leaves out the parts of Paper that we don't use.
      plugins: ['react-native-paper/babel'],
    },
  },
};
