import {Router} from 'express';
import {requireUser} from '../auth/requireUser.js';
import {deletionRoutes} from './deletionRoutes.js';
import {deleteAccount} from './queries.js';
import {readAccount} from './readAccount.js';

export function accountRoutes(services) {
  const {pool, liveUpdates} = services;
  const router = Router();

  router.get('/account', requireUser(services), async ({userId}, response) => {
    response.json(await readAccount(pool, userId));
  });

  router.delete('/account', requireUser(services), async ({userId}, response) => {
    await deleteAccount(pool, userId);
    await liveUpdates.closeUser(userId);
    response.status(204).end();
  });

  return router.use(deletionRoutes(services));
}
