import {markNew} from '../storage/marks.js';
import {pullPage} from './pull.js';
import {createPush} from './push.js';
import {SyncStopped, writeOrStop} from './SyncStopped.js';

export const PROGRESS_ID = 'progress';
const FROM_THE_START = {cursor: 0, hasSkipped: false};

/** Gives a function that does one whole sync: her edits go up, then what is new comes down. */
export function createExchange({stores, progressStore, clock}) {
  const pushes = stores.map(createPush);
  const usersWithNoGaps = new Set();

  const progress = () => progressStore.get(PROGRESS_ID);

  function saveProgress(fields) {
    return writeOrStop(progressStore, () => [{id: PROGRESS_ID, record: {...progress(), ...fields, id: PROGRESS_ID}}]);
  }

  async function queueAsNew(isWanted) {
    for (const store of stores) {
      await writeOrStop(store, () => store.allEntries().filter(isWanted).map(markNew));
    }
  }

  async function startWith(userId) {
    // A new id at her address means that the old account was deleted, along with all that this phone had sent.
    if (progress()) {
      await queueAsNew(() => true);
    }
    await saveProgress({userId, ...FROM_THE_START});
  }

  async function lookForGaps() {
    // These were saved before their kind began to sync.
    await queueAsNew(({record, mark}) => record && !mark);
    // An update may now read what was skipped, and the server has a sound copy of what is damaged here.
    if (progress().hasSkipped || stores.some((store) => store.getState().damagedCount > 0)) {
      await saveProgress(FROM_THE_START);
    }
  }

  async function pull(link) {
    const {cursor, hasMore, hasSkipped} = await pullPage(link, stores, progress().cursor);
    await saveProgress({
      cursor,
      hasSkipped: hasSkipped || progress().hasSkipped,
      ...(!hasMore && {syncedAt: clock.now()}),
    });
    if (hasMore) {
      await pull(link);
    }
  }

  return async function exchange(link, userId) {
    if (![progressStore, ...stores].every((store) => store.isReady())) {
      throw new SyncStopped('sync.storageTrouble');
    }
    if (progress()?.userId !== userId) {
      await startWith(userId);
    }
    if (!usersWithNoGaps.has(userId)) {
      await lookForGaps();
      usersWithNoGaps.add(userId);
    }
    let refusedCount = 0;
    for (const push of pushes) {
      refusedCount += await push(link);
    }
    await pull(link);
    return {refusedCount};
  };
}
