import {DAY_MS} from '../../common/time.js';
import {savePurchase} from '../../server/billing/queries.js';

/** Gives an account a paid year, without a store: `await grantAccess(server, nurse.id)`. */
export function grantAccess({pool, clock}, userId, changes = {}) {
  const periodEnd = clock.now() + 365 * DAY_MS;
  const paidYear = {tier: 'pro', status: 'active', periodEnd, accessUntil: periodEnd, checkedAt: clock.now()};
  return savePurchase(pool, {store: 'test', id: userId, accountId: userId, ...paidYear, ...changes});
}

export async function subscriber(server) {
  const nurse = await server.signIn();
  await grantAccess(server, nurse.id);
  return nurse;
}
