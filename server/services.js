import {createStores} from './billing/stores.js';
import {createPool} from './database.js';
import {createMailer} from './mailer.js';

/** The real things that `createServer` is handed. */
export function createServices(settings, logger) {
  return {
    settings,
    logger,
    clock: {now: () => Date.now()},
    pool: createPool(settings.DATABASE_URL, logger),
    mailer: createMailer(settings),
    stores: createStores(settings),
  };
}
