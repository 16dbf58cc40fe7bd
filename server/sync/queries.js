import {RECORDS_PER_PAGE} from '../../common/sync/limits.js';
import {SELECT_PURCHASES_OF, toPurchase} from '../billing/queries.js';

/** Her purchases come along, because a trip to the database is most of what the server's busiest call costs. */
export async function selectPageAndPurchases(database, userId, cursor) {
  const {rows} = await database.query({
    name: 'selectPageAndPurchases',
    text: `WITH hers AS (${SELECT_PURCHASES_OF}),
                page AS (SELECT kind, id, revision, record FROM synced_records
                         WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT ${RECORDS_PER_PAGE})
           SELECT (SELECT coalesce(json_agg(hers), '[]') FROM hers) AS purchases,
                  (SELECT coalesce(json_agg(page ORDER BY revision), '[]') FROM page) AS records,
                  (SELECT coalesce(max(revision), 0)::float8 FROM given_revisions
                   WHERE user_id = $1 AND revision <= $2) AS "knownCursor"`,
    values: [userId, cursor],
  });
  return {...rows[0], purchases: rows[0].purchases.map(toPurchase)};
}

export async function selectLastRevision(database, userId) {
  const {rows} = await database.query('SELECT max(revision)::float8 FROM synced_records WHERE user_id = $1', [userId]);
  return rows[0].max ?? 0;
}

export async function selectRecords(database, userId, wanted) {
  const {rows} = await database.query(
    `SELECT kind, id, revision::float8, record, writers FROM synced_records
     JOIN unnest($2::text[], $3::text[]) AS wanted (kind, id) USING (kind, id)
     WHERE user_id = $1`,
    [userId, wanted.map(({kind}) => kind), wanted.map(({id}) => id)],
  );
  return rows;
}

export async function upsertRecords(database, userId, rows) {
  await database.query(
    `WITH saved AS (
       INSERT INTO synced_records (user_id, kind, id, revision, record, writers)
       SELECT $1, sent.* FROM jsonb_to_recordset($2)
         AS sent (kind text, id text, revision bigint, record jsonb, writers jsonb)
       ON CONFLICT (user_id, kind, id) DO UPDATE
         SET revision = excluded.revision, record = excluded.record, writers = excluded.writers
       RETURNING user_id, revision
     )
     INSERT INTO given_revisions (user_id, revision) SELECT * FROM saved`,
    [userId, JSON.stringify(rows)],
  );
}

export async function countRecords(database, userId, kinds) {
  const {rows} = await database.query(
    `SELECT kind, count(record)::integer FROM synced_records WHERE user_id = $1 AND kind = ANY ($2) GROUP BY kind`,
    [userId, kinds],
  );
  return rows;
}

export async function updateRole(database, userId, role) {
  await database.query('UPDATE users SET role = $2 WHERE id = $1', [userId, role]);
}
