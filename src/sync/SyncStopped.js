/** Ends a sync early, with the catalogue key that says why. What it had saved by then stands. */
export class SyncStopped extends Error {
  constructor(reason) {
    super(`Sync stopped: ${reason}`);
    this.reason = reason;
  }
}

export function dataOf({data, error}) {
  if (error) {
    throw new SyncStopped(error);
  }
  return data;
}

export async function writeOrStop(store, choose) {
  if (!(await store.writeEntries(choose))) {
    throw new SyncStopped('sync.storageTrouble');
  }
}
