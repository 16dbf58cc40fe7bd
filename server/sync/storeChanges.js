import {recordKey} from '../../common/sync/changes.js';
import {SYNCED_KINDS} from '../../common/sync/kinds.js';
import {mergeChange} from '../../common/sync/merge.js';
import {lockAccount} from '../account/queries.js';
import {Refusal} from '../http/Refusal.js';
import {countRecords, selectLastRevision, selectRecords, updateRole, upsertRecords} from './queries.js';

async function refuseIfOverfull(client, userId, added) {
  const kinds = added.map(({kind}) => kind);
  for (const {kind, count} of await countRecords(client, userId, kinds)) {
    const {most} = SYNCED_KINDS[kind];
    if (count > most) {
      throw new Refusal(409, 'tooManyRecords', `An account holds at most ${most} ${kind}.`);
    }
  }
}

/** Merges a phone's changes inside a transaction, and gives each of their records as the account now has it. */
export async function storeChanges(client, userId, changes, now) {
  // Under the lock revisions commit in order, so no cursor can pass one that is still being written.
  await lockAccount(client, userId);
  // Revisions keep up with the server's clock, so after a restore from backup they are still above every cursor.
  const firstRevision = Math.max((await selectLastRevision(client, userId)) + 1, now);
  const storedByKey = new Map((await selectRecords(client, userId, changes)).map((row) => [recordKey(row), row]));

  const rows = changes.map((change, index) => {
    const stored = storedByKey.get(recordKey(change));
    const merged = mergeChange(stored, change);
    return merged === stored ? stored : {kind: change.kind, id: change.id, revision: firstRevision + index, ...merged};
  });
  const changed = rows.filter(({revision}) => revision >= firstRevision);
  const added = changed.filter((row) => row.record && !storedByKey.get(recordKey(row))?.record);
  await upsertRecords(client, userId, changed);
  await refuseIfOverfull(client, userId, added);

  const profile = changed.find(({kind, record}) => kind === 'profile' && record?.role);
  if (profile) {
    await updateRole(client, userId, profile.record.role);
  }
  return rows.map(({writers, ...row}) => row);
}
