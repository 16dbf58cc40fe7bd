export async function insertJob(database, userId, expiresAt) {
  const {rows} = await database.query('INSERT INTO rhythm_jobs (user_id, expires_at) VALUES ($1, $2) RETURNING id', [
    userId,
    new Date(expiresAt),
  ]);
  return rows[0].id;
}

export async function finishJob(database, id, outcome, expiresAt) {
  await database.query('UPDATE rhythm_jobs SET outcome = $2, expires_at = $3 WHERE id = $1', [
    id,
    outcome,
    new Date(expiresAt),
  ]);
}

export async function selectJob(database, userId, id, now) {
  const {rows} = await database.query(
    'SELECT outcome FROM rhythm_jobs WHERE id = $1 AND user_id = $2 AND expires_at > $3',
    [id, userId, new Date(now)],
  );
  return rows[0];
}

export async function deleteExpiredJobs(database, now) {
  await database.query('DELETE FROM rhythm_jobs WHERE expires_at <= $1', [new Date(now)]);
}
