import path from 'node:path';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import {SECOND_MS} from '../common/time.js';

const CONNECT_TIMEOUT_MS = 5 * SECOND_MS;
const KEEP_ALIVE_MS = 30 * SECOND_MS;
// A machine that loses power closes no connection, so each end gives up on the other after this long.
const SILENCE_MS = 10 * SECOND_MS;

// PostgreSQL's codes for a broken connection, a shutdown and too many clients, then the network's own.
const OUTAGE_CODE = /^(08|57P0|53300|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg's own errors have no code.
const OUTAGE_MESSAGE = /^Connection terminated|^timeout exceeded|^Query read timeout|not queryable$/;

export function isOutage({code, message}) {
  return code ? OUTAGE_CODE.test(code) : OUTAGE_MESSAGE.test(message);
}

export function connectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
  };
}

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({...connectionOptions(databaseUrl), query_timeout: SILENCE_MS});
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
  let isBroken = false;
  try {
    // Without the timeout, a copy of the server that died here would keep her account locked for hours.
    await client.query(`BEGIN; SET LOCAL idle_in_transaction_session_timeout = ${SILENCE_MS}`);
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // A connection that can't roll back is closed, which does so. The first error is the one to report.
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}
