import {StorageError} from './StorageError.js';

// Each record is stored with its format version. `migrations[0]` turns version 1 into version 2, and so on.

function currentVersion(migrations) {
  return migrations.length + 1;
}

export function toStored(entry, migrations) {
  return {version: currentVersion(migrations), ...entry};
}

export function fromStored({version, record, id = record.id, mark}, migrations) {
  if (version > currentVersion(migrations)) {
    throw new StorageError('tooNew');
  }
  return {id, mark, record: record && migrations.slice(version - 1).reduce((older, migrate) => migrate(older), record)};
}
