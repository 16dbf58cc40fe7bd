import {inTransaction} from '../database.js';

const COLUMNS = 'store, id, user_id, tier, status, period_end, access_until, trial_end';
export const SELECT_PURCHASES_OF = `SELECT ${COLUMNS} FROM purchases WHERE user_id = $1`;

/** Takes a row as pg gives it, or as JSON from inside another query. */
export function toPurchase(row) {
  return {
    store: row.store,
    id: row.id,
    userId: row.user_id,
    tier: row.tier,
    status: row.status,
    periodEnd: new Date(row.period_end).getTime(),
    accessUntil: new Date(row.access_until).getTime(),
    trialEnd: row.trial_end ? new Date(row.trial_end).getTime() : undefined,
  };
}

export async function selectPurchasesOf(database, userId) {
  // Named, so that each connection plans it once: every paid call runs it.
  const {rows} = await database.query({name: 'selectPurchasesOf', text: SELECT_PURCHASES_OF, values: [userId]});
  return rows.map(toPurchase);
}

export async function selectPurchase(database, {store, id}) {
  const {rows} = await database.query(`SELECT ${COLUMNS} FROM purchases WHERE store = $1 AND id = $2`, [store, id]);
  return toPurchase(rows[0]);
}

// The account that the store names is the one that paid. Failing that, a purchase stays with its owner.
// An answer that was asked for earlier never replaces one that was asked for later.
function upsertPurchase(database, purchase) {
  const {store, id, accountId, replaces, tier, status, periodEnd, accessUntil, checkedAt, recheckAt} = purchase;
  const times = [periodEnd, accessUntil, purchase.trialEnd, checkedAt, recheckAt].map((time) => time && new Date(time));
  return database.query(
    `INSERT INTO purchases AS old
       (store, id, user_id, replaces, tier, status, period_end, access_until, trial_end, checked_at, recheck_at)
     VALUES ($1, $2,
       COALESCE((SELECT id FROM users WHERE id = $3), (SELECT user_id FROM purchases WHERE store = $1 AND id = $4)),
       $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (store, id) DO UPDATE SET
       user_id = COALESCE((SELECT id FROM users WHERE id = $3), old.user_id),
       replaces = COALESCE($4, old.replaces), tier = $5, status = $6, period_end = $7, access_until = $8,
       trial_end = COALESCE($9, old.trial_end), checked_at = $10, recheck_at = $11
     WHERE old.checked_at <= $10`,
    [store, id, accountId, replaces, tier, status, ...times],
  );
}

// The old token and the new one can reach us in either order.
function retireReplaced(database, {store, id, replaces}) {
  return database.query(
    `UPDATE purchases AS old SET tier = 'free', status = 'expired', recheck_at = NULL
     WHERE store = $1 AND id IN ($2, $3) AND EXISTS (SELECT FROM purchases WHERE store = $1 AND replaces = old.id)`,
    [store, id, replaces],
  );
}

export function savePurchase(pool, purchase) {
  return inTransaction(pool, async (client) => {
    await upsertPurchase(client, purchase);
    await retireReplaced(client, purchase);
  });
}

export async function claimIfUnowned(database, {store, id}, userId) {
  const text = 'UPDATE purchases SET user_id = $3 WHERE store = $1 AND id = $2 AND user_id IS NULL';
  await database.query(text, [store, id, userId]);
}

/** The `{store, id}` of one due purchase, which no copy of the server is given again before `retryAt`. */
export async function takeDuePurchase(database, now, retryAt) {
  const {rows} = await database.query(
    `UPDATE purchases SET recheck_at = $2
     WHERE (store, id) = (
       SELECT store, id FROM purchases WHERE recheck_at <= $1 ORDER BY recheck_at LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING store, id`,
    [new Date(now), new Date(retryAt)],
  );
  return rows[0];
}

export async function stopRechecking(database, {store, id}) {
  await database.query('UPDATE purchases SET recheck_at = NULL WHERE store = $1 AND id = $2', [store, id]);
}
