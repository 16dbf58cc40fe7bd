import {Router} from 'express';
import {HOUR_MS, MINUTE_MS} from '../../common/time.js';
import {requireUser} from '../auth/requireUser.js';
import {jsonBody} from '../http/body.js';
import {parse} from '../http/parse.js';
import {limitByUser} from '../http/rateLimit.js';
import {Refusal} from '../http/Refusal.js';
import {selectHandleBars, selectPeopleStartingWith, selectPerson, updateHandle} from './peopleQueries.js';
import {selectLinkedPeople} from './queries.js';
import {handleChoiceSchema, peopleSearchSchema} from './schemas.js';

const HANDLE_LIMIT = {name: 'handle', max: 30, windowMs: HOUR_MS};
const SEARCH_LIMIT = {name: 'peopleSearch', max: 120, windowMs: MINUTE_MS};

function handleTaken() {
  return new Refusal(409, 'handleTaken', 'That handle is taken.');
}

async function claimHandle(pool, userId, choice) {
  const {isBanned, isBarred} = await selectHandleBars(pool, userId, choice.handle);
  if (isBanned) {
    throw new Refusal(409, 'banned', 'This account has been barred from the community.');
  }
  if (isBarred) {
    throw handleTaken();
  }
  await updateHandle(pool, userId, choice).catch((error) => {
    throw error.constraint === 'users_handle_key' ? handleTaken() : error;
  });
}

export function handleRoutes(services) {
  const {pool, liveUpdates} = services;
  const limited = (limit) => [requireUser(services), limitByUser(services, limit)];
  const router = Router();

  router.put('/handle', limited(HANDLE_LIMIT), jsonBody(handleChoiceSchema), async ({userId, body}, response) => {
    await claimHandle(pool, userId, body);
    const linked = await selectLinkedPeople(pool, userId);
    liveUpdates.friendsChanged([userId, ...linked.map((person) => person.id)]);
    response.json(await selectPerson(pool, userId));
  });

  router.get('/people', limited(SEARCH_LIMIT), async ({userId, query}, response) => {
    const {q} = parse(peopleSearchSchema, query);
    response.json({people: q === '' ? [] : await selectPeopleStartingWith(pool, userId, q)});
  });

  return router;
}
