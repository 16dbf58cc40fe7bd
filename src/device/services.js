import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {storeBilling} from '../billing/storeBilling.js';
import {DatePicker} from './DatePicker.js';
import {keychainSecrets} from './keychainSecrets.js';

export function createDeviceServices() {
  return {
    clock: {now: () => Date.now()},
    // A named store is SQLite, with atomic batches. The library's default export is neither.
    storage: createAsyncStorage('penlight'),
    secrets: keychainSecrets,
    billing: storeBilling,
    DatePicker,
  };
}
