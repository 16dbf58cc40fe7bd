import {setImmediate} from 'node:timers/promises';
import pg from 'pg';
import {connectionOptions} from '../database.js';

/**
 * What the PostgreSQL adapter is given for a pool. It takes one connection to LISTEN on, and never gives a dropped
 * one back, so each database restart would cost a real pool a connection. Here that connection stands alone.
 */
export function createAdapterPool({pool, settings, logger}, onListening) {
  let lastAttempt;

  async function connect() {
    const client = new pg.Client(connectionOptions(settings.DATABASE_URL));
    client.on('error', (error) => logger.warn({error}, 'live updates lost their database connection'));
    // LISTEN is the only query that the adapter sends on it.
    client.once('drain', onListening);
    lastAttempt = new Promise((resolve) => client.once('drain', resolve).once('end', resolve));
    await client.connect();
    return Object.assign(client, {release: () => client.end()});
  }

  /** Waits until the adapter has seen its latest attempt to connect succeed or fail. */
  async function settled() {
    await lastAttempt;
    await setImmediate();
  }

  return {connect, settled, query: (sql, values) => pool.query(sql, values)};
}
