import {StorageError} from './StorageError.js';

// Each record is stored with its format version. `migrations[0]` turns version 1 into version 2, and so on.

function currentVersion(migrations) {
  return migrations.length + 1;
}

export function toStored(entry, migrations) {
  return {version: currentVersion(migrations), ...entry};
}

/** A newer version may store a record in any shape, and that isn't damage. */
export function isStoredEntry({version, id, record}, migrations) {
  return version > currentVersion(migrations) || (version >= 1 && Boolean(id) && typeof record === 'object');
}

export function fromStored({version, id, record, mark}, migrations) {
  if (version > currentVersion(migrations)) {
    throw new StorageError('tooNew');
  }
  return {id, mark, record: record && migrations.slice(version - 1).reduce((older, migrate) => migrate(older), record)};
}
