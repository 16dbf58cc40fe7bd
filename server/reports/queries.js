/** A second report of the same thing by the same nurse changes nothing. */
export async function insertReport(database, {reporterId, authorId, kind, subjectId, content, reason, note, now}) {
  await database.query(
    `INSERT INTO reports (reporter_id, author_id, kind, subject_id, content, reason, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING`,
    [reporterId, authorId, kind, subjectId, content, reason, note, new Date(now)],
  );
}

export async function selectReports(database) {
  const {rows} = await database.query(
    `SELECT reports.id, kind, content, reason, note, handle AS author, reports.created_at AS "createdAt"
     FROM reports JOIN users ON users.id = author_id`,
  );
  return rows;
}

/** Gives the report that it deleted, if there was one. */
export async function deleteReport(database, id) {
  const {rows} = await database.query(
    'DELETE FROM reports WHERE id = $1 RETURNING kind, content, subject_id AS "subjectId", author_id AS "authorId"',
    [id],
  );
  return rows[0];
}

export async function deleteReportsLike(database, {authorId, subjectId, content}) {
  await database.query('DELETE FROM reports WHERE author_id = $1 AND subject_id = $2 AND content = $3', [
    authorId,
    subjectId,
    content,
  ]);
}

export async function barHandle(database, handle) {
  await database.query('INSERT INTO barred_handles (handle) VALUES (lower($1)) ON CONFLICT DO NOTHING', [handle]);
  await database.query('UPDATE users SET handle = NULL WHERE lower(handle) = lower($1)', [handle]);
}

/** With no handle, and no way to pick one, an account can't be found, send a request or post. */
export async function banFromCommunity(database, userId) {
  await database.query('INSERT INTO community_bans (user_id) VALUES ($1) ON CONFLICT DO NOTHING', [userId]);
  await database.query('UPDATE users SET handle = NULL WHERE id = $1', [userId]);
  await database.query('DELETE FROM friend_links WHERE $1 IN (from_id, to_id)', [userId]);
  await database.query('DELETE FROM listings WHERE seller_id = $1', [userId]);
  await database.query('DELETE FROM reports WHERE author_id = $1', [userId]);
}
