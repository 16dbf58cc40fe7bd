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

export async function replaceCode(database, {email, salt, codeHash, expiresAt}) {
  await database.query(
    `INSERT INTO sign_in_codes (email, salt, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET salt = $2, code_hash = $3, expires_at = $4, tries = 0`,
    [email, salt, codeHash, new Date(expiresAt)],
  );
}

/** Counts the try in the statement that reads the code, so tries that arrive together can't share one. */
export async function takeTry(database, {email, maxTries, now}) {
  const {rows} = await database.query(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE email = $1 AND tries < $2 AND expires_at > $3
     RETURNING salt, code_hash AS "codeHash", tries`,
    [email, maxTries, new Date(now)],
  );
  return rows[0];
}

/** False if another call used the code first. */
export async function deleteCode(database, {email, codeHash}) {
  const sql = 'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2';
  const {rowCount} = await database.query(sql, [email, codeHash]);
  return rowCount === 1;
}
