import {differingFields, isUnsent, markResent} from '../storage/marks.js';

// How what the server says changes an entry on the phone. Each rule gives the entries to write: one or none.

/** The schemas load with the first record that needs them, so a sync that finds nothing new stays light. */
export function fitsItsKind({kind, record}) {
  return require('../../common/sync/kinds.js').fitsKind(kind, record);
}

function withoutEdits({changedFields, ...mark} = {}) {
  return mark;
}

function inStepWith({id, record, revision}, entry) {
  // Keeping the same object spares her screen a redraw.
  const isSame = differingFields(entry.record, record).length === 0;
  return {id, record: isSame ? entry.record : record, mark: {...withoutEdits(entry.mark), revision}};
}

/** An unsent edit is never written over. The server merges it when it goes, and answers with the result. */
export function afterPull(entry, remote) {
  return isUnsent(entry) || remote.revision <= entry.mark?.revision ? [] : [inStepWith(remote, entry)];
}

export function afterPush(entry, sent, remote) {
  const wasEditedInFlight = entry.mark.editCount !== sent.editCount;
  if (wasEditedInFlight) {
    return [];
  }
  return [fitsItsKind(remote) ? inStepWith(remote, entry) : {...entry, mark: withoutEdits(entry.mark)}];
}

/** The server was restored from a backup, and knows nothing after the revision `lostAfter`. */
export function afterRestore(entry, lostAfter) {
  return !isUnsent(entry) && entry.mark?.revision > lostAfter ? [markResent(entry)] : [];
}
