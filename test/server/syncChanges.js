import {randomUUID} from 'node:crypto';

/** What a phone sends for a record that it has just made. */
export function changeOf(kind, record) {
  const changedFields = Object.fromEntries(Object.keys(record).map((field) => [field, 1]));
  return {kind, id: record.id, record, revision: 0, writerId: randomUUID(), editCount: 1, changedFields};
}

export function ceChange(id, fields) {
  return changeOf('ceEntries', {id, title: 'Sepsis update', provider: '', hours: 2, date: '2027-01-05', ...fields});
}
