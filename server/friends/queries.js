const BETWEEN_THEM = '(from_id, to_id) IN (($1, $2), ($2, $1))';

/** Everyone she is linked to, each with the `list` that they belong on. */
export async function selectLinkedPeople(database, userId) {
  const {rows} = await database.query(
    `SELECT id, handle, role, CASE state WHEN 'accepted' THEN 'friends' ELSE direction END AS list
     FROM (
       SELECT to_id AS id, state, 'outgoing' AS direction FROM friend_links WHERE from_id = $1
       UNION ALL
       SELECT from_id, state, 'incoming' FROM friend_links WHERE to_id = $1
     ) links JOIN users USING (id)
     WHERE state <> 'declined' ORDER BY lower(handle)`,
    [userId],
  );
  return rows;
}

export async function selectLink(database, userId, otherId) {
  const {rows} = await database.query(
    `SELECT from_id AS "fromId", state, changed_at AS "changedAt" FROM friend_links WHERE ${BETWEEN_THEM}`,
    [userId, otherId],
  );
  return rows[0];
}

export async function insertRequest(database, {fromId, toId, now}) {
  await database.query(`INSERT INTO friend_links (from_id, to_id, state, changed_at) VALUES ($1, $2, 'pending', $3)`, [
    fromId,
    toId,
    new Date(now),
  ]);
}

/** False if there was no such request. Giving the same answer twice is fine. */
export async function answerRequest(database, {fromId, toId, state, now}) {
  const {rowCount} = await database.query(
    `UPDATE friend_links SET state = $3, changed_at = $4 WHERE from_id = $1 AND to_id = $2 AND state IN ('pending', $3)`,
    [fromId, toId, state, new Date(now)],
  );
  return rowCount > 0;
}

export async function deleteRequest(database, fromId, toId) {
  const {rowCount} = await database.query(
    `DELETE FROM friend_links WHERE from_id = $1 AND to_id = $2 AND state = 'pending'`,
    [fromId, toId],
  );
  return rowCount > 0;
}

export async function deleteLink(database, userId, otherId, states) {
  const {rowCount} = await database.query(`DELETE FROM friend_links WHERE ${BETWEEN_THEM} AND state = ANY ($3)`, [
    userId,
    otherId,
    states,
  ]);
  return rowCount > 0;
}
