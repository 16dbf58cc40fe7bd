import {createStore} from 'zustand';
import {fromStored, isStoredEntry, toStored} from './format.js';
import {StorageError} from './StorageError.js';

function byId(entries, toValue) {
  return Object.fromEntries(entries.map((entry) => [entry.id, toValue(entry)]));
}

/**
 * One kind's entries on a shelf, and their copy in memory. An entry is {id, record, mark?}.
 * Only a synced kind has marks, and tombstones: entries whose record is null.
 */
export function createEntryStore({kind, findShelf, migrations = []}) {
  const state = createStore(() => ({status: 'loading', records: {}, damagedCount: 0}));
  let entries = new Map();
  let damagedIds = new Set();
  let shelf = null;
  let lastTurn = Promise.resolve();

  const isReady = () => state.getState().status === 'ready';
  const all = () => [...entries.values()];

  function publish(changes) {
    const living = all().filter(({record}) => record);
    state.setState({records: byId(living, ({record}) => record), damagedCount: damagedIds.size, ...changes});
  }

  // One job at a time, so that each edit builds on the one before it.
  function inTurn(job) {
    lastTurn = lastTurn.then(job);
    return lastTurn;
  }

  async function read() {
    try {
      shelf = await findShelf();
      const found = await shelf.read(kind, (stored) => isStoredEntry(stored, migrations));
      entries = new Map(found.values.map((stored) => [stored.id, fromStored(stored, migrations)]));
      damagedIds = new Set(found.damagedIds);
      publish({status: 'ready'});
    } catch (error) {
      state.setState({status: error instanceof StorageError ? error.status : 'unreadable'});
    }
  }

  /** Runs `edit` in its turn, and resolves to whether it was saved. Every write goes through here. */
  function save(edit, onFailed) {
    return inTurn(async () => {
      try {
        if (!isReady()) {
          throw new Error(`The stored ${kind} were not read, so they must not be written over`);
        }
        await edit();
        return true;
      } catch (error) {
        onFailed?.(error);
        return false;
      }
    });
  }

  async function write(written) {
    if (written.length > 0) {
      await shelf.write(
        kind,
        byId(written, (entry) => toStored(entry, migrations)),
      );
      for (const entry of written) {
        entries.set(entry.id, entry);
        damagedIds.delete(entry.id);
      }
      publish();
    }
  }

  async function erase(ids) {
    await shelf.remove(kind, ids);
    for (const id of ids) {
      entries.delete(id);
      damagedIds.delete(id);
    }
    publish();
  }

  async function eraseAll() {
    await shelf.clear(kind);
    entries.clear();
    damagedIds.clear();
    publish();
  }

  return {
    state,
    isReady,
    all,
    get: (id) => entries.get(id) ?? {id, record: null},
    owner: () => shelf?.owner,
    load: () => inTurn(read),
    save,
    write,
    erase,
    eraseAll,
    eraseDamaged: () => erase([...damagedIds]),
  };
}
