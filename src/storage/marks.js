import {v4 as uuid} from 'uuid';

// A synced record's mark is its place in the sync queue. The two are stored as one value, so neither can be lost alone.
// - `revision` is the server's, as this phone last took it, or 0.
// - `writerId` names this phone's copy, and `editCount` numbers the edits made to it.
// - `changedFields` gives the number of each field's last unsent edit. It is there only while something is unsent.

export function isUnsent({mark}) {
  return Boolean(mark?.changedFields);
}

export function differingFields(before, after) {
  return Object.keys({...before, ...after}).filter(
    (field) => JSON.stringify(before?.[field]) !== JSON.stringify(after?.[field]),
  );
}

/** The entry after she has changed its record to `record`, or to null by deleting it. */
export function markEdited({id, record: before, mark}, record) {
  const fields = differingFields(before, record);
  if (fields.length === 0) {
    return {id, record, mark};
  }
  const {revision = 0, writerId = uuid(), editCount: lastEdit = 0} = mark ?? {};
  const editCount = lastEdit + 1;
  const edits = Object.fromEntries(fields.map((field) => [field, editCount]));
  const changedFields = record ? {...mark?.changedFields, ...edits} : {};
  return {id, record, mark: {revision, writerId, editCount, changedFields}};
}

/** The entry as a record that no server has seen. */
export function markNew({id, record}) {
  return markEdited({id}, record);
}

/** The entry as one that the server has lost. It names no field, so it can't undo an edit that was made since. */
export function markResent({id, record, mark: {revision, writerId = uuid(), editCount = 0}}) {
  return {id, record, mark: {revision, writerId, editCount: editCount + 1, changedFields: {}}};
}
