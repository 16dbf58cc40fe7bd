import {validate as isUuid} from 'uuid';
import {HOUR_MS, MINUTE_MS} from '../../common/time.js';
import {Refusal} from '../http/Refusal.js';
import {savePurchase, stopRechecking, takeDuePurchase} from './queries.js';

export const RETRY_MS = 5 * MINUTE_MS;

// A notification can be lost, so the store is asked again whenever access is about to depend on its answer.
function nextCheckAt({status, accessUntil, needsAcknowledging}, now) {
  if (needsAcknowledging) {
    return now + RETRY_MS;
  }
  return status === 'expired' ? null : Math.max(accessUntil, now + HOUR_MS);
}

function toStored(found, checkedAt) {
  const paidTier = found.isTrial ? 'trial' : 'pro';
  return {
    ...found,
    accountId: isUuid(found.accountId) ? found.accountId : null,
    tier: found.status === 'expired' ? 'free' : paidTier,
    status: found.status === 'active' && found.isTrial ? 'trialing' : found.status,
    trialEnd: found.isTrial ? found.periodEnd : null,
    checkedAt,
    recheckAt: nextCheckAt(found, checkedAt),
  };
}

/**
 * Asks the store about a purchase and saves its answer. Gives false if the store knows of no such paid purchase.
 * Phones and notifications only ever say which purchase to ask about, so their order and repeats don't matter.
 */
export async function checkPurchase({pool, clock, logger, stores}, {store: storeName, id}) {
  const store = await stores[storeName]();
  const checkedAt = clock.now();
  const found = await store.readPurchase(id).catch((error) => {
    logger.error({error, store: storeName, status: error.httpStatusCode ?? error.status}, 'store lookup failed');
    throw new Refusal(503, 'storeUnavailable', "The store didn't answer. Try again later.");
  });
  if (!found) {
    return false;
  }
  await savePurchase(pool, {...toStored(found, checkedAt), store: storeName, id});
  if (found.needsAcknowledging) {
    // Google refunds a purchase that isn't acknowledged in 3 days. The next check tries again.
    await store.acknowledge(id).catch((error) => logger.error({error}, 'acknowledging a purchase failed'));
  }
  return true;
}

async function recheck(services, purchase) {
  if (!(await checkPurchase(services, purchase))) {
    await stopRechecking(services.pool, purchase);
  }
}

export async function recheckDuePurchases(services, signal) {
  const {pool, clock, logger} = services;
  const startedAt = clock.now();
  while (!signal.aborted) {
    const purchase = await takeDuePurchase(pool, startedAt, clock.now() + RETRY_MS);
    if (!purchase) {
      return;
    }
    await recheck(services, purchase).catch((error) => logger.warn({error}, 'a recheck was put off'));
  }
}
