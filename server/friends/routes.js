import {Router} from 'express';
import {DAY_MS} from '../../common/time.js';
import {requireUser} from '../auth/requireUser.js';
import {inTransaction} from '../database.js';
import {jsonBody} from '../http/body.js';
import {parse} from '../http/parse.js';
import {limitByUser} from '../http/rateLimit.js';
import {Refusal} from '../http/Refusal.js';
import {blockRoutes} from './blockRoutes.js';
import {handleRoutes} from './handleRoutes.js';
import {selectPerson} from './peopleQueries.js';
import {answerRequest, deleteLink, deleteRequest, selectLinkedPeople} from './queries.js';
import {personSchema} from './schemas.js';
import {sendRequest} from './sendRequest.js';

const REQUEST_LIMIT = {name: 'friendRequest', max: 50, windowMs: DAY_MS};

async function readFriends(pool, userId) {
  const lists = {friends: [], incoming: [], outgoing: []};
  for (const {list, ...person} of await selectLinkedPeople(pool, userId)) {
    lists[list].push(person);
  }
  return {me: await selectPerson(pool, userId), ...lists};
}

export function friendsRoutes(services) {
  const {pool, clock, liveUpdates} = services;
  const signedIn = requireUser(services);
  const router = Router();

  // A link is named by the other nurse's id, so there is no way to name one that isn't the caller's.
  function changeLink(change) {
    return async ({userId, params}, response) => {
      const otherId = parse(personSchema, params).userId;
      if (!(await change(userId, otherId))) {
        throw new Refusal(404, 'noSuchLink', 'You have no such request or friend.');
      }
      liveUpdates.friendsChanged([userId, otherId]);
      response.status(204).end();
    };
  }

  const answer = (state) => changeLink((toId, fromId) => answerRequest(pool, {fromId, toId, state, now: clock.now()}));
  const withdraw = changeLink((fromId, toId) => deleteRequest(pool, fromId, toId));
  const unfriend = changeLink((userId, friendId) => deleteLink(pool, userId, friendId, ['accepted']));

  async function send({userId, body}, response) {
    const request = {fromId: userId, toId: body.userId, now: clock.now()};
    const state = await inTransaction(pool, (client) => sendRequest(client, request));
    liveUpdates.friendsChanged([userId, body.userId]);
    response.status(201).json({state});
  }

  router.get('/friends', signedIn, async ({userId}, response) => response.json(await readFriends(pool, userId)));
  router.post('/friends/requests', signedIn, jsonBody(personSchema), limitByUser(services, REQUEST_LIMIT), send);
  router.post('/friends/requests/:userId/accept', signedIn, answer('accepted'));
  router.post('/friends/requests/:userId/decline', signedIn, answer('declined'));
  router.delete('/friends/requests/:userId', signedIn, withdraw);
  router.delete('/friends/:userId', signedIn, unfriend);

  return router.use(handleRoutes(services), blockRoutes(services));
}
