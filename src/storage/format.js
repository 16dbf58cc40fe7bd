import {StorageError} from './StorageError.js';

// Each record is stored with its format version. `migrations[0]` turns version 1 into version 2, and so on.

function currentVersion(migrations) {
  return migrations.length + 1;
}

export function toStored(record, migrations) {
  return {version: currentVersion(migrations), record};
}

export function fromStored({version, record}, migrations) {
  if (version > currentVersion(migrations)) {
    throw new StorageError('tooNew');
  }
  return migrations.slice(version - 1).reduce((older, migrate) => migrate(older), record);
}
