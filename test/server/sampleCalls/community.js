import {randomInt} from 'node:crypto';
import {ask, join, joinAsSeller, LISTING, post} from '../community.js';
import {PRIVATE_TEXT, repeat} from './parts.js';

async function requestToHer({server, nurse}) {
  const sender = await join(server);
  await ask(sender, nurse);
  return {id: sender.id};
}

async function friend(scene) {
  const {id} = await requestToHer(scene);
  await scene.nurse.post(`/friends/requests/${id}/accept`);
  return {id};
}

async function blockedPerson({server, nurse}) {
  const {id} = await join(server);
  await nurse.put(`/blocks/${id}`);
  return {id};
}

// Once it is sold, nobody else may see it.
async function soldListing({nurse}) {
  const {id, path} = await post(nurse, {title: PRIVATE_TEXT});
  await nurse.post(`${path}/sold`);
  return {id};
}

function listOf(addOne) {
  return async (scene) => ({privateIds: (await repeat(3 * scene.size, () => addOne(scene))).map(({id}) => id)});
}

export const COMMUNITY_CALLS = {
  'PUT /handle': () => ({body: {handle: `nurse${randomInt(1e9)}`, role: 'rn'}}),
  'GET /people': ({nurse}) => ({query: {q: nurse.handle}}),
  'GET /friends': listOf(friend),
  'POST /friends/requests': async ({server}) => ({body: {userId: (await join(server)).id}}),
  'POST /friends/requests/:userId/accept': requestToHer,
  'POST /friends/requests/:userId/decline': requestToHer,
  'DELETE /friends/requests/:userId': async ({server, nurse}) => {
    const receiver = await join(server);
    await ask(nurse, receiver);
    return {id: receiver.id};
  },
  'DELETE /friends/:userId': friend,
  'GET /blocks': listOf(blockedPerson),
  'PUT /blocks/:userId': friend,
  'DELETE /blocks/:userId': blockedPerson,

  'GET /listings': async (scene) => ({
    ...(await listOf(soldListing)(scene)),
    query: {q: PRIVATE_TEXT, category: LISTING.category, mine: true, cursor: Number.MAX_SAFE_INTEGER},
  }),
  'GET /listings/:id': soldListing,
  'PUT /listings/:id': async (scene) => ({
    ...(await soldListing(scene)),
    body: {...LISTING, description: 'Worn twice, washed cold. '.repeat(4 * scene.size)},
  }),
  'POST /listings/:id/relist': soldListing,
  'POST /listings/:id/sold': async ({nurse}) => ({id: (await post(nurse)).id}),
  'DELETE /listings/:id': soldListing,
  'POST /reports': async ({server, size}) => {
    const {id} = await post(await joinAsSeller(server));
    return {body: {kind: 'listing', subjectId: id, reason: 'scam', note: 'Asked for gift cards. '.repeat(2 * size)}};
  },
};
