import {readdirSync, readFileSync} from 'node:fs';
import {i18n} from './i18n.js';
import {SCREENS} from './screens.js';

const KEY_IN_CODE = /(?:\bt\(|\berror: )'(\w+(?:\.\w+)+)'/g;

function readAll(folder, pattern) {
  return readdirSync(folder, {recursive: true})
    .filter((file) => pattern.test(file))
    .map((file) => readFileSync(`${folder}/${file}`, 'utf8'));
}

test('no two files of the catalogue share a top-level key', () => {
  const keys = readAll('src/app/strings', /\.json$/).flatMap((text) => Object.keys(JSON.parse(text)));
  expect(keys).toEqual([...new Set(keys)]);
});

test('every key that the code names is in the catalogue', () => {
  const code = ['src', 'common'].flatMap((folder) => readAll(folder, /(?<!\.test)\.js$/)).join('\n');
  const keys = [...code.matchAll(KEY_IN_CODE)].map(([, key]) => key).concat(SCREENS.map(({title}) => title));
  expect(keys.filter((key) => !i18n.exists(key, {count: 2}))).toEqual([]);
});
