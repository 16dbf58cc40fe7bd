import {Router} from 'express';
import {z} from 'zod';
import {changesSchema} from '../../common/sync/changes.js';
import {MOST_BYTES_PER_CALL} from '../../common/sync/limits.js';
import {MINUTE_MS} from '../../common/time.js';
import {requireUser} from '../auth/requireUser.js';
import {assertAccess, requireAccess} from '../billing/requireAccess.js';
import {inTransaction} from '../database.js';
import {jsonBody} from '../http/body.js';
import {parse} from '../http/parse.js';
import {limitByUser} from '../http/rateLimit.js';
import {describePage} from './describePage.js';
import {selectPageAndPurchases} from './queries.js';
import {storeChanges} from './storeChanges.js';

const pageSchema = z.strictObject({cursor: z.coerce.number().pipe(z.int().min(0)).default(0)});

export function syncRoutes(services) {
  const {pool, clock} = services;
  const router = Router();

  router.get('/sync', requireUser(services), async (request, response) => {
    const {cursor} = parse(pageSchema, request.query);
    const {purchases, ...page} = await selectPageAndPurchases(pool, request.userId, cursor);
    assertAccess(purchases, clock.now());
    response.json(describePage({...page, cursor}));
  });

  router.put(
    '/sync',
    requireUser(services),
    requireAccess(services),
    limitByUser(services, {name: 'sync', max: 120, windowMs: MINUTE_MS}),
    jsonBody(changesSchema, {maxBytes: MOST_BYTES_PER_CALL}),
    async ({userId, body}, response) => {
      const records = await inTransaction(pool, (client) => storeChanges(client, userId, body.changes, clock.now()));
      response.json({records});
    },
  );

  return router;
}
