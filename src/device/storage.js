import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// The library names all the keys of a call in one SQL statement. Before Android 12, SQLite refuses more than this.
const MOST_KEYS = 999;

async function inBatches(items, call) {
  const results = [];
  for (let start = 0; start < items.length; start += MOST_KEYS) {
    results.push(await call(items.slice(start, start + MOST_KEYS)));
  }
  return results;
}

export function createStorage() {
  // A named store is SQLite, with atomic batches. The library's default export is neither.
  const store = createAsyncStorage('penlight');
  return {
    getAllKeys: () => store.getAllKeys(),
    getMany: async (keys) => Object.assign({}, ...(await inBatches(keys, (batch) => store.getMany(batch)))),
    setMany: (texts) => inBatches(Object.entries(texts), (batch) => store.setMany(Object.fromEntries(batch))),
    removeMany: (keys) => inBatches(keys, (batch) => store.removeMany(batch)),
  };
}
