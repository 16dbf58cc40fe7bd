import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {inBatches} from '../../common/lists.js';

// The library names all the keys of a call in one SQL statement. Before Android 12, SQLite refuses more than this.
const MOST_KEYS = 999;

async function callInBatches(items, call) {
  const results = [];
  for (const batch of inBatches(items, MOST_KEYS)) {
    results.push(await call(batch));
  }
  return results;
}

export function createStorage() {
  // A named store is SQLite, with atomic batches. The library's default export is neither.
  const store = createAsyncStorage('penlight');
  return {
    getAllKeys: () => store.getAllKeys(),
    getMany: async (keys) => Object.assign({}, ...(await callInBatches(keys, (batch) => store.getMany(batch)))),
    setMany: (texts) => callInBatches(Object.entries(texts), (batch) => store.setMany(Object.fromEntries(batch))),
    removeMany: (keys) => callInBatches(keys, (batch) => store.removeMany(batch)),
  };
}
