export async function selectAccount(database, userId) {
  const {rows} = await database.query('SELECT id, email, handle, role FROM users WHERE id = $1', [userId]);
  return rows[0];
}

export async function selectUserId(database, email) {
  const {rows} = await database.query('SELECT id FROM users WHERE email = $1', [email]);
  return rows[0]?.id;
}

/** Makes her calls take turns until the transaction ends. */
export async function lockAccount(client, userId) {
  await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

/** Every other table with her data cascades from `users`. */
export async function deleteAccount(database, userId) {
  await database.query(
    `WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING email)
     DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted)`,
    [userId],
  );
}
