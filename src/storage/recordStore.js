import {createStore} from 'zustand';
import {fromStored, toStored} from './format.js';
import {StorageError} from './StorageError.js';

function byId(records, toValue = (record) => record) {
  return Object.fromEntries(records.map((record) => [record.id, toValue(record)]));
}

/**
 * The records of one kind, such as patient slots, held in memory and saved one by one on a shelf.
 *
 * An edit reaches the disk before it reaches the screen, so whatever she sees survives the app being killed.
 * Each edit resolves to whether it was saved, and never rejects.
 */
export function createRecordStore({kind, shelf, migrations = [], onSaveFailed}) {
  const store = createStore(() => ({status: 'loading', records: {}, damagedCount: 0}));
  let lastTurn = Promise.resolve();

  // One job at a time, so that each edit builds on the one before it.
  function inTurn(job) {
    lastTurn = lastTurn.then(job);
    return lastTurn;
  }

  async function read() {
    try {
      const {values, damagedCount} = await shelf.read(kind);
      const records = byId(values.map((stored) => fromStored(stored, migrations)));
      store.setState({status: 'ready', records, damagedCount});
    } catch (error) {
      store.setState({status: error instanceof StorageError ? error.status : 'unreadable'});
    }
  }

  function save(edit) {
    return inTurn(async () => {
      try {
        if (!isReady()) {
          throw new Error(`The stored ${kind} were not read, so they must not be written over`);
        }
        await edit();
        return true;
      } catch (error) {
        onSaveFailed(error);
        return false;
      }
    });
  }

  async function write(records) {
    await shelf.write(
      kind,
      byId(records, (record) => toStored(record, migrations)),
    );
    store.setState((state) => ({records: {...state.records, ...byId(records)}}));
  }

  async function rewrite(id, change) {
    const record = get(id);
    const changed = record && change(record);
    if (changed !== record) {
      await write([changed]);
    }
  }

  async function drop(ids) {
    await shelf.remove(kind, ids);
    store.setState({records: byId(all().filter((record) => !ids.includes(record.id)))});
  }

  async function dropAll() {
    await shelf.clear(kind);
    store.setState({records: {}, damagedCount: 0});
  }

  const isReady = () => store.getState().status === 'ready';
  const get = (id) => store.getState().records[id];
  const all = () => Object.values(store.getState().records);

  return {
    ...store,
    isReady,
    get,
    all,
    load: () => inTurn(read),
    put: (record) => save(() => write([record])),
    putMany: (records) => save(() => write(records)),
    /** Sets some fields of a record, and creates the record if there is none. */
    merge: (id, fields) => save(() => write([{...get(id), ...fields, id}])),
    /** Replaces a record with `change(record)`. A record that has been deleted stays deleted. */
    update: (id, change) => save(() => rewrite(id, change)),
    remove: (id) => save(() => drop([id])),
    removeMany: (ids) => save(() => drop(ids)),
    clear: () => save(dropAll),
  };
}
