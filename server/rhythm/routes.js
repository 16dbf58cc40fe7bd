import {Router} from 'express';
import {z} from 'zod';
import {HOUR_MS} from '../../common/time.js';
import {requireUser} from '../auth/requireUser.js';
import {requireAccess} from '../billing/requireAccess.js';
import {rawBody} from '../http/body.js';
import {parse} from '../http/parse.js';
import {limitByUser} from '../http/rateLimit.js';
import {createJobs} from './jobs.js';

export const READINGS = {name: 'rhythm', max: 30, windowMs: HOUR_MS};
export const PICTURE = {type: ['image/jpeg', 'image/png'], maxBytes: 5_000_000};

const jobParams = z.strictObject({jobId: z.uuid()});

export function rhythmRoutes(services) {
  const jobs = createJobs(services);
  const signedIn = requireUser(services);
  const maySend = [signedIn, requireAccess(services), jobs.requireRoom, limitByUser(services, READINGS)];
  const router = Router();

  router.post('/rhythm/analyze', maySend, rawBody(PICTURE), async ({userId, body}, response) => {
    response.status(202).json({jobId: await jobs.start(userId, body)});
  });

  router.get('/rhythm/analyze/:jobId', signedIn, async ({userId, params}, response) => {
    const {jobId} = parse(jobParams, params);
    const result = await jobs.resultOf(userId, jobId);
    response.status(result ? 200 : 202).json({jobId, ...result});
  });

  return router;
}
