import {MOST_CHANGES_PER_CALL} from '../../common/sync/limits.js';
import {isUnsent} from '../storage/marks.js';
import {afterPush, fitsItsKind} from './entries.js';
import {dataOf, writeOrStop} from './SyncStopped.js';

// These are about what was sent. Any other failure would meet every record alike.
const REFUSALS = [400, 409, 413];

/** Resolves to how many of the changes the server took. */
async function send(link, store, changes) {
  const result = await link.put(changes);
  if (REFUSALS.includes(result.status)) {
    // The server takes all of a call or none of it, so halving finds the record at fault and lets the rest through.
    const half = Math.floor(changes.length / 2);
    return half === 0
      ? 0
      : (await send(link, store, changes.slice(0, half))) + (await send(link, store, changes.slice(half)));
  }
  const {records} = dataOf(result);
  await writeOrStop(store, () =>
    changes.flatMap((sent, index) => afterPush(store.getEntry(sent.id), sent, records[index])),
  );
  return changes.length;
}

/** Sends a store's unsent edits, and resolves to how many were refused. Those stay queued. */
export async function push(link, store) {
  const unsent = store.allEntries().filter(isUnsent);
  const changes = unsent.map(({id, record, mark}) => ({kind: store.kind, id, record, ...mark})).filter(fitsItsKind);
  let takenCount = 0;
  for (let start = 0; start < changes.length; start += MOST_CHANGES_PER_CALL) {
    takenCount += await send(link, store, changes.slice(start, start + MOST_CHANGES_PER_CALL));
  }
  return unsent.length - takenCount;
}
