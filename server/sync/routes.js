import {Router} from 'express';
import {z} from 'zod';
import {changesSchema} from '../../common/sync/changes.js';
import {MOST_BYTES_PER_CALL, RECORDS_PER_PAGE} from '../../common/sync/limits.js';
import {MINUTE_MS} from '../../common/time.js';
import {requireUser} from '../auth/requireUser.js';
import {requireAccess} from '../billing/requireAccess.js';
import {inTransaction} from '../database.js';
import {jsonBody} from '../http/body.js';
import {parse} from '../http/parse.js';
import {limitByUser} from '../http/rateLimit.js';
import {selectRecordsSince} from './queries.js';
import {storeChanges} from './storeChanges.js';

const pageSchema = z.strictObject({cursor: z.coerce.number().pipe(z.int32().min(0)).default(0)});

export function syncRoutes(services) {
  const {pool} = services;
  const router = Router();
  const requireSubscriber = [requireUser(services), requireAccess(services)];

  router.get('/sync', requireSubscriber, async (request, response) => {
    const {cursor} = parse(pageSchema, request.query);
    const records = await selectRecordsSince(pool, request.userId, cursor, RECORDS_PER_PAGE);
    response.json({records, cursor: records.at(-1)?.revision ?? cursor, hasMore: records.length === RECORDS_PER_PAGE});
  });

  router.put(
    '/sync',
    requireSubscriber,
    limitByUser(services, {name: 'sync', max: 120, windowMs: MINUTE_MS}),
    jsonBody(changesSchema, {maxBytes: MOST_BYTES_PER_CALL}),
    async ({userId, body}, response) => {
      response.json({records: await inTransaction(pool, (client) => storeChanges(client, userId, body.changes))});
    },
  );

  return router;
}
