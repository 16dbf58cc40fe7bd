/** The id of the address's account, which is made on her first sign-in. */
export async function upsertUser(database, email, now) {
  const {rows} = await database.query(
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
     RETURNING id`,
    [email, new Date(now)],
  );
  return rows[0].id;
}

export async function insertSession(database, {userId, tokenHash, expiresAt}) {
  await database.query('INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, $3)', [
    userId,
    tokenHash,
    new Date(expiresAt),
  ]);
}

export async function selectSession(database, tokenHash) {
  const {rows} = await database.query({
    // Every signed-in call runs this, and a named statement is planned only once.
    name: 'selectSession',
    text: `SELECT id, user_id AS "userId", round(date_part('epoch', expires_at) * 1000) AS "expiresAt"
           FROM sessions WHERE token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0];
}

export async function extendSession(database, id, expiresAt) {
  await database.query('UPDATE sessions SET expires_at = $2 WHERE id = $1', [id, new Date(expiresAt)]);
}

export async function deleteSession(database, id) {
  await database.query('DELETE FROM sessions WHERE id = $1', [id]);
}
