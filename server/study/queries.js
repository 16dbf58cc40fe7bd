import {DAY_MS} from '../../common/time.js';
import {lockAccount} from '../account/queries.js';
import {inTransaction} from '../database.js';

/** The new job's id, or undefined if she has had `limit` in the last 24 hours. Jobs that failed don't count. */
export function insertJobWithinLimit(pool, {userId, kind, role, topic, now, aliveUntil}, limit) {
  return inTransaction(pool, async (client) => {
    // Her calls take turns, so that several at once can't all pass the count.
    await lockAccount(client, userId);
    const {rows} = await client.query(
      `INSERT INTO study_jobs (user_id, kind, role, topic, created_at, alive_until)
       SELECT $1, $2, $3, $4, $5, $6
       WHERE $8 > (
         SELECT count(*) FROM study_jobs
         WHERE user_id = $1 AND created_at > $7 AND failure IS NULL AND (result IS NOT NULL OR alive_until > $5)
       )
       RETURNING id`,
      [userId, kind, role, topic, new Date(now), new Date(aliveUntil), new Date(now - DAY_MS), limit],
    );
    return rows[0]?.id;
  });
}

export async function selectJob(database, userId, id) {
  const {rows} = await database.query(
    `SELECT id, kind, role, topic, result, failure, alive_until AS "aliveUntil"
     FROM study_jobs WHERE id = $1 AND user_id = $2`,
    [id, userId],
  );
  return rows[0];
}

export async function keepJobsAlive(database, ids, until) {
  await database.query('UPDATE study_jobs SET alive_until = $2 WHERE id = ANY($1)', [ids, new Date(until)]);
}

export async function finishJob(database, id, {result, failure}) {
  await database.query('UPDATE study_jobs SET result = $2, failure = $3 WHERE id = $1', [id, result, failure]);
}

export async function deleteJobsBefore(database, time) {
  await database.query('DELETE FROM study_jobs WHERE created_at < $1', [new Date(time)]);
}

export async function insertStudyReport(database, {userId, job, question, reason, content, now}) {
  await database.query(
    `INSERT INTO study_reports (user_id, job_id, question, role, topic, reason, content, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING`,
    [userId, job.id, question, job.role, job.topic, reason, content, new Date(now)],
  );
}

export async function selectStudyReports(database) {
  const {rows} = await database.query(
    'SELECT id, reason, role, topic, content, created_at AS "createdAt" FROM study_reports ORDER BY created_at',
  );
  return rows;
}

/** Resolves to whether there was such a report. */
export async function deleteStudyReport(database, id) {
  const {rowCount} = await database.query('DELETE FROM study_reports WHERE id = $1', [id]);
  return rowCount > 0;
}
