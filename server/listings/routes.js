import {Router} from 'express';
import {z} from 'zod';
import {CATEGORIES, listingSchema} from '../../common/community/listing.js';
import {searchSchema} from '../../common/community/search.js';
import {DAY_MS} from '../../common/time.js';
import {requireUser} from '../auth/requireUser.js';
import {requireAccess} from '../billing/requireAccess.js';
import {selectPerson} from '../friends/peopleQueries.js';
import {handleNeeded} from '../friends/refusals.js';
import {jsonBody} from '../http/body.js';
import {parse} from '../http/parse.js';
import {limitByUser} from '../http/rateLimit.js';
import {noSuchListing} from './noSuchListing.js';
import {removeListing, selectListing, selectPage, updateStatus, upsertListing} from './queries.js';

const POST_LIMIT = {name: 'listingPost', max: 30, windowMs: DAY_MS};

const idSchema = z.strictObject({id: z.uuid()});
const browseSchema = z.strictObject({
  q: searchSchema.optional(),
  category: z.enum(CATEGORIES).optional(),
  mine: z.stringbool().optional(),
  cursor: z
    .string()
    .regex(/^\d{1,18}$/, 'Use the nextCursor of the page before')
    .optional(),
});

function changeListing(change) {
  return async ({userId, params}, response) => {
    if (!(await change(userId, parse(idSchema, params).id))) {
      throw noSuchListing();
    }
    response.status(204).end();
  };
}

export function listingsRoutes(services) {
  const {pool, clock} = services;
  const signedIn = requireUser(services);
  const subscribed = [signedIn, requireAccess(services)];
  const router = Router();

  async function browse({userId, query}, response) {
    response.json(await selectPage(pool, userId, parse(browseSchema, query)));
  }

  async function read({userId, params}, response) {
    const listing = await selectListing(pool, userId, parse(idSchema, params).id);
    if (!listing) {
      throw noSuchListing();
    }
    response.json(listing);
  }

  async function save({userId, params, body}, response) {
    const {id} = parse(idSchema, params);
    const seller = await selectPerson(pool, userId);
    if (!seller?.handle) {
      throw handleNeeded();
    }
    if (!(await upsertListing(pool, userId, {...body, id, now: clock.now()}))) {
      throw noSuchListing();
    }
    response.json(await selectListing(pool, userId, id));
  }

  const mark = (status) => changeListing((userId, id) => updateStatus(pool, userId, id, status));
  const remove = changeListing((userId, id) => removeListing(pool, userId, id));

  router.get('/listings', signedIn, browse);
  router.get('/listings/:id', signedIn, read);
  router.put('/listings/:id', subscribed, jsonBody(listingSchema), limitByUser(services, POST_LIMIT), save);
  router.post('/listings/:id/relist', subscribed, mark('active'));
  // She can always take her contact details down, even after her subscription ends.
  router.post('/listings/:id/sold', signedIn, mark('sold'));
  router.delete('/listings/:id', signedIn, remove);

  return router;
}
