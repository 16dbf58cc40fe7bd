import reactNative from '@react-native/eslint-config/flat';
import importX from 'eslint-plugin-import-x';
import * as espree from 'espree';
import globals from 'globals';

const TESTS = ['**/*.test.js', 'test/**', 'scripts/bench/screens/**'];
const RUNS_ON_PHONE = ['index.js', 'src/**', 'common/**'];

const NATIVE_ONLY_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-clipboard/clipboard',
  '@notifee/react-native',
  'react-native-device-info',
  'react-native-file-access',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-image',
  'react-native-passkey',
  'react-native-share',
  'react-native-vision-camera',
];

const BROWSER_GLOBALS_ON_PHONE = [
  'AbortController',
  'TextEncoder',
  'clearInterval',
  'clearTimeout',
  'console',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];
const GLOBALS_NOT_ON_PHONE = [...Object.keys(globals.browser), 'Buffer', 'Iterator', 'process'].filter(
  (name) => !BROWSER_GLOBALS_ON_PHONE.includes(name),
);

const NOT_IN_HERMES = [
  ...['toSorted', 'fromAsync', 'fromBase64', 'toBase64', 'formatToParts'].map((property) => ({property})),
  ...['intersection', 'difference', 'symmetricDifference', 'isSubsetOf'].map((property) => ({property})),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({object: 'Intl', property})),
  {property: 'union', allowObjects: ['z']},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
].map((entry) => ({...entry, message: 'Hermes lacks this.'}));

// Each zone names what a folder may not import.
const SHARED_BY_TOOLS = ['./components', './services', './storage'];
const ONE_WAY_IMPORTS = [
  {target: ['./index.js', './src', './common', './server'], from: ['./dev', './test', './scripts', './web']},
  {target: './common', from: ['./src', './server']},
  {target: './server', from: './src'},
  {target: './src', from: './server'},
  {target: './src/!(app)/**', from: './src/app'},
  {target: './src/!(device)/**', from: './src/device'},
  {target: './src/components', from: './src', except: SHARED_BY_TOOLS},
  {target: ['./src/services', './src/storage'], from: './src', except: ['./services', './storage']},
];

export default [
  {ignores: ['android/', 'ios/', 'build/']},
  ...reactNative,
  {
    files: ['**/*.js', '**/*.cjs'],
    // ESLint's own parser reads plain JavaScript only, so a type annotation is an error.
    languageOptions: {parser: espree, ecmaVersion: 'latest', parserOptions: {ecmaFeatures: {jsx: true}}},
    linterOptions: {noInlineConfig: true},
    plugins: {'import-x': importX},
    settings: {'import-x/ignore': ['node_modules']},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-x/extensions': ['error', 'ignorePackages'],
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/no-extraneous-dependencies': 'error',
      'import-x/no-unresolved': ['error', {commonjs: true, ignore: ['^[^.]', '/json/library/full/']}],
      'import-x/order': ['error', {alphabetize: {order: 'asc', caseInsensitive: true}, 'newlines-between': 'never'}],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true, argsIgnorePattern: '^_'}],
      'prefer-const': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: RUNS_ON_PHONE,
    ignores: TESTS,
    rules: {
      'import-x/no-nodejs-modules': ['error', {allow: ['buffer']}],
      'no-restricted-globals': ['error', ...GLOBALS_NOT_ON_PHONE],
      'no-restricted-properties': ['error', ...NOT_IN_HERMES],
    },
  },
  {
    files: [...RUNS_ON_PHONE, 'server/**'],
    ignores: TESTS,
    rules: {
      'import-x/no-extraneous-dependencies': ['error', {devDependencies: false}],
      'import-x/no-restricted-paths': ['error', {zones: ONE_WAY_IMPORTS}],
      'no-console': 'error',
    },
  },
  {
    files: ['src/**', 'common/**'],
    ignores: ['src/device/**'],
    rules: {'no-restricted-imports': ['error', ...NATIVE_ONLY_LIBRARIES]},
  },
  {files: ['*.config.*js', 'dev/**', 'scripts/**', 'server/**', 'web/**'], languageOptions: {globals: globals.node}},
  {files: ['dev/**', 'test/e2e/**'], languageOptions: {globals: globals.browser}},
  {files: TESTS, languageOptions: {globals: {...globals.node, ...globals.jest}}},
];
