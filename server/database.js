import path from 'node:path';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import {SECOND_MS} from '../common/time.js';

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS});
  // A dropped connection is an 'error' event, and one that nobody hears ends the process.
  // The pool hears only its idle connections, so each has a listener of its own.
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({error}, 'database connection lost')));
  pool.on('error', () => {});
  return pool;
}

/** Copies that start together take turns, and all but the first find nothing to do. */
export async function migrate(databaseUrl, logger) {
  const applied = await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../database'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  applied.forEach(({name}) => logger.info({name}, 'migrated'));
}

/** Runs `work(client)`, and keeps all of its writes or none. */
export async function inTransaction(pool, work) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // A rollback fails only on a lost connection, which rolls back by itself. The first error is the one to report.
    await client.query('ROLLBACK').catch(() => {});
    throw error;
  } finally {
    client.release();
  }
}
