import {createStore} from 'zustand';
import {fromStored, toStored} from './format.js';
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
  let shelf = null;
  let lastTurn = Promise.resolve();

  const isReady = () => state.getState().status === 'ready';
  const all = () => [...entries.values()];

  function publish(changes) {
    const living = all().filter(({record}) => record);
    state.setState({records: byId(living, ({record}) => record), ...changes});
  }

  // One job at a time, so that each edit builds on the one before it.
  function inTurn(job) {
    lastTurn = lastTurn.then(job);
    return lastTurn;
  }

  async function read() {
    try {
      shelf = await findShelf();
      const {values, damagedCount} = await shelf.read(kind);
      entries = new Map(values.map((stored) => fromStored(stored, migrations)).map((entry) => [entry.id, entry]));
      publish({status: 'ready', damagedCount});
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
      written.forEach((entry) => entries.set(entry.id, entry));
      publish();
    }
  }

  async function erase(ids) {
    await shelf.remove(kind, ids);
    ids.forEach((id) => entries.delete(id));
    publish();
  }

  async function eraseAll() {
    await shelf.clear(kind);
    entries.clear();
    publish({damagedCount: 0});
  }

  const get = (id) => entries.get(id) ?? {id, record: null};
  return {state, isReady, get, all, load: () => inTurn(read), save, write, erase, eraseAll};
}
