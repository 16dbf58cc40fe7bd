import {Router} from 'express';
import {z} from 'zod';
import {MINUTE_MS} from '../../common/time.js';
import {optionalUser, requireUser} from '../auth/requireUser.js';
import {jsonBody} from '../http/body.js';
import {limitByIp} from '../http/rateLimit.js';
import {Refusal} from '../http/Refusal.js';
import {describeEntitlement} from './accountEntitlement.js';
import {checkPurchase, recheckDuePurchases} from './checkPurchase.js';
import {claimIfUnowned, selectPurchase, selectPurchasesOf} from './queries.js';

export const PURCHASE_LIMIT = {name: 'purchases', max: 300, windowMs: MINUTE_MS};
// Apple's holds three signed parts, each with its own certificate chain.
const MOST_NOTIFICATION_BYTES = 128 * 1024;

function takePurchase(services) {
  const {pool, stores} = services;
  return async ({body, userId}, response) => {
    const store = await stores[body.store]();
    const purchase = {store: body.store, id: await store.idFromProof(body.proof).catch(() => null)};
    if (!purchase.id || !(await checkPurchase(services, purchase))) {
      throw new Refusal(400, 'purchaseRefused', 'The store knows of no such paid Penlight subscription.');
    }
    if (userId) {
      await claimIfUnowned(pool, purchase, userId);
    }
    const shown = await selectPurchase(pool, purchase);
    const owned = userId ? await selectPurchasesOf(pool, userId) : [];
    response.json({entitlement: describeEntitlement({userId, owned, shown})});
  };
}

function takeNotification(services, storeName) {
  return async (request, response) => {
    const store = await services.stores[storeName]();
    const id = await store.idFromNotification(request).catch(() => {
      throw new Refusal(400, 'notificationRefused', "The notification can't be verified as the store's.");
    });
    // A test notification names no purchase.
    if (id) {
      await checkPurchase(services, {store: storeName, id});
    }
    response.status(204).end();
  };
}

export function billingRoutes(services) {
  const {pool, stores, background} = services;
  const router = Router();
  const purchaseSchema = z.strictObject({store: z.enum(Object.keys(stores)), proof: z.string().min(1)});

  background.every('recheck purchases', MINUTE_MS, (signal) => recheckDuePurchases(services, signal));

  router.get('/billing/entitlement', requireUser(services), async ({userId}, response) => {
    response.json({entitlement: describeEntitlement({userId, owned: await selectPurchasesOf(pool, userId)})});
  });

  router.post(
    '/billing/purchases',
    limitByIp(services, PURCHASE_LIMIT),
    optionalUser(services),
    jsonBody(purchaseSchema),
    takePurchase(services),
  );

  for (const storeName of Object.keys(stores)) {
    router.post(
      `/billing/notifications/${storeName}`,
      jsonBody(z.looseObject({}), {maxBytes: MOST_NOTIFICATION_BYTES}),
      takeNotification(services, storeName),
    );
  }

  return router;
}
