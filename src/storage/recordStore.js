import {createEntryStore} from './entryStore.js';
import {markEdited} from './marks.js';

function localEdits(entries) {
  return {
    write: (records) => entries.write(records.map((record) => ({id: record.id, record}))),
    drop: entries.erase,
    dropAll: entries.eraseAll,
  };
}

// A deletion is written down, so a record that is merely missing or damaged never looks like one.
function queuedEdits(entries) {
  function bury(doomed) {
    return entries.write(doomed.filter(({record}) => record).map((entry) => markEdited(entry, null)));
  }
  return {
    write: (records) => entries.write(records.map((record) => markEdited(entries.get(record.id), record))),
    drop: (ids) => bury(ids.map(entries.get)),
    dropAll: () => bury(entries.all()),
  };
}

/**
 * The records of one kind, such as patient slots, held in memory and saved one by one on a shelf.
 *
 * An edit reaches the disk before it reaches the screen, so whatever she sees survives the app being killed.
 * Each edit resolves to whether it was saved, and never rejects.
 */
export function createRecordStore({kind, findShelf, migrations, synced = false, onSaveFailed}) {
  const entries = createEntryStore({kind, findShelf, migrations});
  const {write, drop, dropAll} = synced ? queuedEdits(entries) : localEdits(entries);
  const save = (edit) => entries.save(edit, onSaveFailed);
  const get = (id) => entries.state.getState().records[id];

  async function rewrite(id, change) {
    const record = get(id);
    const changed = record && change(record);
    if (changed !== record) {
      await write([changed]);
    }
  }

  return {
    ...entries.state,
    isReady: entries.isReady,
    load: entries.load,
    get,
    all: () => Object.values(entries.state.getState().records),
    put: (record) => save(() => write([record])),
    putMany: (records) => save(() => write(records)),
    /** Sets some fields of a record, and creates the record if there is none. */
    merge: (id, fields) => save(() => write([{...get(id), ...fields, id}])),
    /** Replaces a record with `change(record)`. A record that has been deleted stays deleted. */
    update: (id, change) => save(() => rewrite(id, change)),
    remove: (id) => save(() => drop([id])),
    removeMany: (ids) => save(() => drop(ids)),
    clear: () => save(dropAll),
    removeDamaged: () => save(entries.eraseDamaged),
    /** Saves `change(record)` for the app's own sake, so a failure doesn't interrupt her. There may be no record yet. */
    saveQuietly: (id, change) => entries.save(() => write([{...change(get(id)), id}])),

    // The rest is for sync. It works in the background, so a write of its own that fails doesn't interrupt her.
    kind,
    synced,
    owner: entries.owner,
    getEntry: entries.get,
    allEntries: entries.all,
    /** Writes the entries that `choose` returns once the edits before it are saved. */
    writeEntries: (choose) => entries.save(() => entries.write(choose())),
  };
}
