import {fitsKind} from './kinds.js';

// A writer is one phone's copy of a record, so this is far more than anyone uses at once.
const MOST_WRITERS = 20;

function withFieldsFrom(source, fields, record) {
  const entries = Object.entries({...record, ...Object.fromEntries(fields.map((field) => [field, source[field]]))});
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/**
 * What the account holds after one phone's `change`: {record, writers}, or `stored` itself if nothing changes.
 * `writers` says how many of each phone's edits the record has taken, latest phone last. docs/sync.md has the rules.
 */
export function mergeChange(stored, change) {
  const {kind, record, revision, writerId, editCount, changedFields} = change;
  const writers = stored?.writers ?? [];
  const editsTaken = writers.find((writer) => writer.writerId === writerId)?.editCount ?? 0;
  // The phone made this record by itself, under an id that the account already uses, as onboarding does.
  const isFirstMeeting = revision === 0 && editsTaken === 0;

  function keep(merged) {
    const others = writers.filter((writer) => writer.writerId !== writerId);
    return {record: merged, writers: [...others, {writerId, editCount}].slice(-MOST_WRITERS)};
  }

  // Two sound records can mix into one that breaks a rule between its fields.
  function keepMix(mix, fallback) {
    return keep(fitsKind(kind, mix) ? mix : fallback);
  }

  if (!stored) {
    return keep(record);
  }
  if (editCount <= editsTaken) {
    return stored;
  }
  // The phone holds a later version than the account does, so a restore from backup lost it.
  if (revision > stored.revision) {
    return keep(record);
  }
  if (!stored.record) {
    const knewOfDeletion = revision === stored.revision || writers.at(-1).writerId === writerId;
    return record && (knewOfDeletion || isFirstMeeting) ? keep(record) : stored;
  }
  if (isFirstMeeting) {
    return keepMix({...record, ...stored.record}, stored.record);
  }
  if (!record) {
    return keep(null);
  }
  const fields = Object.keys(changedFields).filter((field) => changedFields[field] > editsTaken);
  return keepMix(withFieldsFrom(record, fields, stored.record), record);
}
