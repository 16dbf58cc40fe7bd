import {hash} from 'node:crypto';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {MINUTE_MS, SECOND_MS} from '../../common/time.js';
import {Refusal} from './Refusal.js';

function tooManyRequests(msBeforeNext) {
  const waitMs = Math.max(msBeforeNext, SECOND_MS);
  return new Refusal(429, 'tooManyRequests', `Too many requests. Try again in ${Math.ceil(waitMs / MINUTE_MS)} min.`, {
    retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
  });
}

/** Gives `count(key)`, which refuses a key's calls past `max` in a window. Every copy of the server shares the counts. */
export function createLimit({pool}, {name, max, windowMs}) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: max,
    duration: windowMs / SECOND_MS,
  });
  return async function count(key) {
    try {
      await limiter.consume(hash('sha256', String(key)));
    } catch (rejection) {
      throw rejection instanceof RateLimiterRes ? tooManyRequests(rejection.msBeforeNext) : rejection;
    }
  };
}

function limitBy(property, services, limit) {
  const count = createLimit(services, limit);
  return async (request, _response, next) => {
    await count(request[property]);
    next();
  };
}

/** Keep these loose: a whole hospital shares one address. */
export function limitByIp(services, limit) {
  return limitBy('ip', services, limit);
}

/** Goes after `requireUser`. */
export function limitByUser(services, limit) {
  return limitBy('userId', services, limit);
}
