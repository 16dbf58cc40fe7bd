import {afterPull, afterRestore, fitsItsKind} from './entries.js';
import {dataOf, writeOrStop} from './SyncStopped.js';

/** Takes one page of the account's records. `hasSkipped` means that some need a newer version of Penlight. */
export async function pullPage(link, stores, since) {
  const {records, cursor, hasMore, lostAfter = Infinity} = dataOf(await link.get(since));
  const readable = records.filter(fitsItsKind);
  for (const store of stores) {
    const ofKind = readable.filter(({kind}) => kind === store.kind);
    await writeOrStop(store, () => ofKind.flatMap((remote) => afterPull(store.getEntry(remote.id), remote)));
    await writeOrStop(store, () => store.allEntries().flatMap((entry) => afterRestore(entry, lostAfter)));
  }
  return {cursor, hasMore, hasSkipped: readable.length < records.length};
}
