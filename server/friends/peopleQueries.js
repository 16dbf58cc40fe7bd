const MOST_RESULTS = 20;

/** SQL for everyone whom the user in $1 has blocked, or is blocked by. */
export const BLOCKED_EITHER_WAY = `
  SELECT blocked_id FROM blocks WHERE user_id = $1 UNION ALL SELECT user_id FROM blocks WHERE blocked_id = $1`;

export async function selectPerson(database, userId) {
  const {rows} = await database.query('SELECT id, handle, role FROM users WHERE id = $1', [userId]);
  return rows[0];
}

/** A range has no wildcards to escape. ~ sorts after every character that a handle can hold. */
export async function selectPeopleStartingWith(database, userId, start) {
  const {rows} = await database.query(
    `SELECT id, handle, role FROM users
     WHERE lower(handle) COLLATE "C" >= $2 AND lower(handle) COLLATE "C" < $2 || '~'
       AND id <> $1 AND id NOT IN (${BLOCKED_EITHER_WAY})
     ORDER BY lower(handle) COLLATE "C" LIMIT ${MOST_RESULTS}`,
    [userId, start],
  );
  return rows;
}

/** Makes changes between two nurses take turns. Locking in the order of their ids rules out a deadlock. */
export async function lockPair(client, userId, otherId) {
  const {rows} = await client.query(
    `SELECT id, handle, id IN (${BLOCKED_EITHER_WAY}) AS "isBlocked" FROM users
     WHERE id IN ($1, $2) ORDER BY id FOR NO KEY UPDATE`,
    [userId, otherId],
  );
  return [userId, otherId].map((id) => rows.find((row) => row.id === id));
}

export async function selectHandleBars(database, userId, handle) {
  const {rows} = await database.query(
    `SELECT EXISTS (SELECT FROM community_bans WHERE user_id = $1) AS "isBanned",
       EXISTS (SELECT FROM barred_handles WHERE handle = lower($2)) AS "isBarred"`,
    [userId, handle],
  );
  return rows[0];
}

export async function updateHandle(database, userId, {handle, role}) {
  await database.query('UPDATE users SET handle = $2, role = coalesce($3, role) WHERE id = $1', [userId, handle, role]);
}

export async function selectBlocked(database, userId) {
  const {rows} = await database.query(
    'SELECT id, handle, role FROM blocks JOIN users ON id = blocked_id WHERE user_id = $1 ORDER BY lower(handle)',
    [userId],
  );
  return rows;
}

export async function insertBlock(database, userId, blockedId) {
  await database.query('INSERT INTO blocks (user_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    userId,
    blockedId,
  ]);
}

export async function deleteBlock(database, userId, blockedId) {
  await database.query('DELETE FROM blocks WHERE user_id = $1 AND blocked_id = $2', [userId, blockedId]);
}
