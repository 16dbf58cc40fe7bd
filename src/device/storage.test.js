import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from './storage.js';

jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: jest.fn()}));

const KEYS = Array.from({length: 2500}, (_, index) => `record/${index}`);
const TEXTS = Object.fromEntries(KEYS.map((key) => [key, `text of ${key}`]));

function withinSqliteLimit(keys) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
  return keys;
}

function storageOnAndroid11(disk) {
  createAsyncStorage.mockReturnValue({
    getMany: async (keys) => Object.fromEntries(withinSqliteLimit(keys).map((key) => [key, disk.get(key)])),
    setMany: async (texts) => withinSqliteLimit(Object.keys(texts)).forEach((key) => disk.set(key, texts[key])),
    removeMany: async (keys) => withinSqliteLimit(keys).forEach((key) => disk.delete(key)),
  });
  return createStorage();
}

test('thousands of records can be read at once', async () => {
  const disk = new Map(Object.entries(TEXTS));
  expect(await storageOnAndroid11(disk).getMany(KEYS)).toEqual(TEXTS);
});

test('thousands of records can be written at once', async () => {
  const disk = new Map();
  await storageOnAndroid11(disk).setMany(TEXTS);
  expect(Object.fromEntries(disk)).toEqual(TEXTS);
});

test('thousands of records can be removed at once', async () => {
  const disk = new Map(Object.entries(TEXTS));
  await storageOnAndroid11(disk).removeMany(KEYS);
  expect(disk.size).toBe(0);
});
