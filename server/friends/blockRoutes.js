import {Router} from 'express';
import {requireUser} from '../auth/requireUser.js';
import {inTransaction} from '../database.js';
import {parse} from '../http/parse.js';
import {deleteBlock, insertBlock, lockPair, selectBlocked} from './peopleQueries.js';
import {deleteLink} from './queries.js';
import {noSuchPerson, yourself} from './refusals.js';
import {personSchema} from './schemas.js';

/** True if that ended a friendship or a request. */
async function block(client, userId, otherId) {
  if (userId === otherId) {
    throw yourself('block');
  }
  const [, other] = await lockPair(client, userId, otherId);
  if (!other) {
    throw noSuchPerson();
  }
  await insertBlock(client, userId, otherId);
  // A decline stays, or blocking and unblocking would be a way to ask again at once.
  return deleteLink(client, userId, otherId, ['pending', 'accepted']);
}

export function blockRoutes(services) {
  const {pool, liveUpdates} = services;
  const router = Router();

  router.get('/blocks', requireUser(services), async ({userId}, response) => {
    response.json({people: await selectBlocked(pool, userId)});
  });

  router.put('/blocks/:userId', requireUser(services), async ({userId, params}, response) => {
    const otherId = parse(personSchema, params).userId;
    if (await inTransaction(pool, (client) => block(client, userId, otherId))) {
      liveUpdates.friendsChanged([userId, otherId]);
    }
    response.status(204).end();
  });

  router.delete('/blocks/:userId', requireUser(services), async ({userId, params}, response) => {
    await deleteBlock(pool, userId, parse(personSchema, params).userId);
    response.status(204).end();
  });

  return router;
}
