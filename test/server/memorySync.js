import {changesSchema, recordKey} from '../../common/sync/changes.js';
import {RECORDS_PER_PAGE} from '../../common/sync/limits.js';
import {mergeChange} from '../../common/sync/merge.js';
import {refuse} from './memoryServer.js';

function withoutWriters({writers, ...row}) {
  return row;
}

/** Adds GET and PUT /sync, on the real server's schemas and merge rules. Returns `rowsOf(email)`, oldest first. */
export function addSyncRoutes(server) {
  const rowsByUser = new Map();
  const rowsOf = (email) => rowsByUser.get(server.users.get(email)) ?? [];

  function store(user, change) {
    const rows = rowsOf(user.email);
    const stored = rows.find((row) => recordKey(row) === recordKey(change));
    const merged = mergeChange(stored, change);
    if (merged === stored) {
      return stored;
    }
    const row = {kind: change.kind, id: change.id, revision: (rows.at(-1)?.revision ?? 0) + 1, ...merged};
    rowsByUser.set(user, [...rows.filter((other) => other !== stored), row]);
    return row;
  }

  server.route('GET /sync', ({user, query}) => {
    const since = Number(query.cursor);
    const records = rowsOf(user.email)
      .filter(({revision}) => revision > since)
      .slice(0, RECORDS_PER_PAGE)
      .map(withoutWriters);
    return {records, cursor: records.at(-1)?.revision ?? since, hasMore: records.length === RECORDS_PER_PAGE};
  });

  server.route('PUT /sync', ({user, body}) => {
    const {data} = changesSchema.safeParse(body);
    return data
      ? {records: data.changes.map((change) => withoutWriters(store(user, change)))}
      : refuse(400, 'badRequest');
  });

  return rowsOf;
}
