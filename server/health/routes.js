import {Router} from 'express';
import {databaseDown} from '../http/Refusal.js';

export function healthRoutes({pool, logger}) {
  const router = Router();

  router.head('/ping', (_request, response) => response.status(204).end());

  router.get('/health', async (_request, response) => {
    try {
      await pool.query('SELECT 1');
    } catch (error) {
      logger.error({error}, 'health check failed');
      throw databaseDown();
    }
    response.json({status: 'ok'});
  });

  return router;
}
