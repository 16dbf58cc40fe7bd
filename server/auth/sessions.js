import {hash, randomBytes} from 'node:crypto';
import {DAY_MS} from '../../common/time.js';
import {extendSession, insertSession, selectSession} from './queries.js';

const TOKEN_BYTES = 32;
const SESSION_IDLE_MS = 180 * DAY_MS;

function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

/** Gives the new session's token, of which only the hash is kept. */
export async function startSession(database, userId, now) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await insertSession(database, {userId, tokenHash: hashToken(token), expiresAt: now + SESSION_IDLE_MS});
  return token;
}

/** The `{userId, sessionId}` of a live token, or null. Use keeps a session alive, at the cost of one write a day. */
export async function findSession({pool, clock}, token) {
  const now = clock.now();
  const session = await selectSession(pool, hashToken(token));
  if (!session || session.expiresAt <= now) {
    return null;
  }
  if (session.expiresAt < now + SESSION_IDLE_MS - DAY_MS) {
    await extendSession(pool, session.id, now + SESSION_IDLE_MS);
  }
  return {userId: session.userId, sessionId: session.id};
}
