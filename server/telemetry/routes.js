import {Router} from 'express';
import {telemetrySchema} from '../../common/telemetry.js';
import {MINUTE_MS} from '../../common/time.js';
import {jsonBody} from '../http/body.js';
import {limitByIp} from '../http/rateLimit.js';
import {countEvents} from './queries.js';

export function telemetryRoutes(services) {
  const limit = limitByIp(services, {name: 'telemetry', max: 3000, windowMs: MINUTE_MS});

  return Router().post('/telemetry', limit, jsonBody(telemetrySchema), async ({body}, response) => {
    await countEvents(services.pool, body.events, services.clock.now());
    response.status(204).end();
  });
}
