import {changesSchema, recordKey} from '../../common/sync/changes.js';
import {RECORDS_PER_PAGE} from '../../common/sync/limits.js';
import {mergeChange} from '../../common/sync/merge.js';
import {describePage} from '../../server/sync/describePage.js';
import {refuse} from './memoryServer.js';

const EMPTY_ACCOUNT = {rows: [], revisions: []};

function withoutWriters({writers, ...row}) {
  return row;
}

/**
 * Adds GET and PUT /sync, on the real server's schemas and merge rules.
 * `syncedRows(email)` is oldest first. `backUpSync()` gives a function that restores every account to that moment.
 */
export function addSyncRoutes(server) {
  let accounts = new Map();
  // A restore leaves these alone, as it does the real server's clock.
  const lastRevisions = new Map();
  const accountOf = (user) => accounts.get(user) ?? EMPTY_ACCOUNT;

  function store(user, change) {
    const {rows, revisions} = accountOf(user);
    const stored = rows.find((row) => recordKey(row) === recordKey(change));
    const merged = mergeChange(stored, change);
    if (merged === stored) {
      return stored;
    }
    const revision = (lastRevisions.get(user) ?? 0) + 1;
    const row = {kind: change.kind, id: change.id, revision, ...merged};
    lastRevisions.set(user, revision);
    accounts.set(user, {rows: [...rows.filter((other) => other !== stored), row], revisions: [...revisions, revision]});
    return row;
  }

  server.route('GET /sync', ({user, query}) => {
    const cursor = Number(query.cursor);
    const {rows, revisions} = accountOf(user);
    const records = rows.filter(({revision}) => revision > cursor).slice(0, RECORDS_PER_PAGE);
    const knownCursor = revisions.findLast((revision) => revision <= cursor) ?? 0;
    return describePage({records: records.map(withoutWriters), cursor, knownCursor});
  });

  server.route('PUT /sync', ({user, body}) => {
    const {data} = changesSchema.safeParse(body);
    return data
      ? {records: data.changes.map((change) => withoutWriters(store(user, change)))}
      : refuse(400, 'badRequest');
  });

  function backUpSync() {
    const backup = new Map(accounts);
    return () => (accounts = new Map(backup));
  }

  return {syncedRows: (email) => accountOf(server.users.get(email)).rows, backUpSync};
}
