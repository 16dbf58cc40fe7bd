import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {createDatabase, DATABASE_URL, dropDatabase, siblingUrl} from '../../dev/server/databases.js';
import {migrate} from '../../server/database.js';
import {createLogger} from '../../server/logger.js';

export async function createEmptyDatabase() {
  const url = siblingUrl(DATABASE_URL, `penlight_test_${randomBytes(8).toString('hex')}`);
  await createDatabase(url);
  return {url, drop: () => dropDatabase(url)};
}

export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  try {
    await migrate(database.url, createLogger({level: 'silent'}));
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}

/** Every row of every table as one text, to show that something is stored nowhere. */
export async function dumpTables(pool) {
  const {rows: tables} = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const dump = {};
  for (const {tablename} of tables) {
    dump[tablename] = (await pool.query(`SELECT * FROM ${pg.escapeIdentifier(tablename)}`)).rows;
  }
  return JSON.stringify(dump, (_key, value) => (value?.type === 'Buffer' ? Buffer.from(value).toString() : value));
}
