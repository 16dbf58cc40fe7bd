import assert from 'node:assert/strict';
import {test} from 'node:test';
import {z} from 'zod';
import {parse} from './parse.js';

test('a NUL is named with its field', () => {
  assert.throws(() => parse(z.any(), {rows: [{label: 'a\0'}]}), {status: 400, message: /^rows\.0\.label: .*NUL/});
});

test('a NUL in a key is refused', () => {
  assert.throws(() => parse(z.any(), {'a\0': 1}), {status: 400, message: /NUL/});
});

test('half an emoji is refused', () => {
  assert.throws(() => parse(z.string(), '💉'.slice(0, 1)), {status: 400, message: /Unicode/});
});

test('endless nesting is refused', () => {
  const nested = JSON.parse('['.repeat(10_000) + ']'.repeat(10_000));
  assert.throws(() => parse(z.any(), nested), {status: 400, message: /Nested/});
});

test('ordinary values pass unchanged', () => {
  const record = {label: 'Señora 💉', hours: 1.5, isDone: false, note: null, rows: []};
  assert.deepEqual(parse(z.any(), record), record);
});
