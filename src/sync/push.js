import {inBatches} from '../../common/lists.js';
import {MOST_CHANGES_PER_CALL} from '../../common/sync/limits.js';
import {isUnsent} from '../storage/marks.js';
import {afterPush, fitsItsKind} from './entries.js';
import {dataOf, writeOrStop} from './SyncStopped.js';

// These are about what was sent. Any other failure would meet every record alike.
const REFUSALS = [400, 409, 413];
// Retrying every refused edit each time could use up the calls that the server allows, and starve the rest.
const MOST_RETRIED = 3;

/** Gives a function that sends a store's unsent edits, and resolves to how many were refused. Those stay queued. */
export function createPush(store) {
  const {kind} = store;
  // An edit makes a new entry, so a record that she has corrected is no longer in here.
  const refused = new WeakSet();

  async function send(link, entries) {
    const changes = entries.map(({id, record, mark}) => ({kind, id, record, ...mark}));
    const result = await link.put(changes);
    if (!REFUSALS.includes(result.status)) {
      const {records} = dataOf(result);
      await writeOrStop(store, () =>
        changes.flatMap((sent, at) => afterPush(store.getEntry(sent.id), sent, records[at])),
      );
    } else if (entries.length === 1) {
      refused.add(entries[0]);
    } else {
      // The server takes all of a call or none of it, so halving finds the record at fault and lets the rest through.
      await sendEach(link, inBatches(entries, Math.ceil(entries.length / 2)));
    }
  }

  async function sendEach(link, batches) {
    for (const batch of batches) {
      await send(link, batch);
    }
  }

  return async function push(link) {
    const unsent = store.allEntries().filter(isUnsent);
    const fitting = unsent.filter(({record}) => fitsItsKind({kind, record}));
    const untried = fitting.filter((entry) => !refused.has(entry));
    const retried = fitting.filter((entry) => refused.has(entry)).slice(0, MOST_RETRIED);
    await sendEach(link, [...inBatches(untried, MOST_CHANGES_PER_CALL), ...inBatches(retried, 1)]);
    const stillRefused = store.allEntries().filter((entry) => refused.has(entry));
    return unsent.length - fitting.length + stillRefused.length;
  };
}
