import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/penlight';

const CONNECT_TIMEOUT_MS = 5000;
const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same PostgreSQL. */
export function siblingUrl(databaseUrl, name) {
  return Object.assign(new URL(databaseUrl), {pathname: name}).href;
}

export async function runOnce(databaseUrl, sql) {
  const client = new pg.Client({connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS});
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function quotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

export async function createDatabase(databaseUrl) {
  await runOnce(siblingUrl(databaseUrl, 'postgres'), `CREATE DATABASE ${quotedName(databaseUrl)}`);
}

export async function dropDatabase(databaseUrl) {
  await runOnce(siblingUrl(databaseUrl, 'postgres'), `DROP DATABASE IF EXISTS ${quotedName(databaseUrl)} WITH (FORCE)`);
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runOnce(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

/** Leaves out the address, which holds a password. */
export function describeUnreachable(error) {
  return `PostgreSQL can't be reached at DATABASE_URL (${error.message || error.code})`;
}
