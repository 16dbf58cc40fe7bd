const SUMMARY = 'id, name, created_at, last_used_at';

function toSummary(row) {
  return {
    id: row.id,
    name: row.name,
    createdAt: row.created_at.getTime(),
    lastUsedAt: row.last_used_at?.getTime() ?? null,
  };
}

export async function insertChallenge(database, {challenge, userId, expiresAt}) {
  const sql = 'INSERT INTO passkey_challenges (challenge, user_id, expires_at) VALUES ($1, $2, $3)';
  await database.query(sql, [challenge, userId, new Date(expiresAt)]);
}

/** Whether the challenge was live and hers. It can be taken once. */
export async function takeChallenge(database, {challenge, userId, now}) {
  const {rowCount} = await database.query(
    'DELETE FROM passkey_challenges WHERE challenge = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > $3',
    [challenge, userId, new Date(now)],
  );
  return rowCount === 1;
}

export async function selectPasskeys(database, userId) {
  const sql = `SELECT ${SUMMARY} FROM passkeys WHERE user_id = $1 ORDER BY created_at, id`;
  const {rows} = await database.query(sql, [userId]);
  return rows.map(toSummary);
}

export async function selectCredentialIds(database, userId) {
  const {rows} = await database.query('SELECT credential_id FROM passkeys WHERE user_id = $1', [userId]);
  return rows.map((row) => row.credential_id);
}

export async function selectCredential(database, credentialId) {
  const {rows} = await database.query(
    `SELECT user_id AS "userId", credential_id AS id, public_key AS "publicKey", counter::float8
     FROM passkeys WHERE credential_id = $1`,
    [credentialId],
  );
  return rows[0];
}

/** Undefined if the credential is already registered, to her or to anyone. */
export async function insertPasskey(database, {userId, credential, name, now}) {
  const {rows} = await database.query(
    `INSERT INTO passkeys (user_id, credential_id, public_key, counter, name, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (credential_id) DO NOTHING
     RETURNING ${SUMMARY}`,
    [userId, credential.id, credential.publicKey, credential.counter, name, new Date(now)],
  );
  return rows.map(toSummary)[0];
}

export async function recordUse(database, {credentialId, counter, now}) {
  const sql = 'UPDATE passkeys SET counter = greatest(counter, $2), last_used_at = $3 WHERE credential_id = $1';
  await database.query(sql, [credentialId, counter, new Date(now)]);
}

export async function deletePasskey(database, {userId, id}) {
  await database.query('DELETE FROM passkeys WHERE user_id = $1 AND id = $2', [userId, id]);
}
