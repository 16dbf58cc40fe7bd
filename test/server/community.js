import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {grantAccess} from './grantAccess.js';

export const LISTING = {
  title: 'Navy scrubs',
  priceCents: 1500,
  category: 'scrubs',
  description: '',
  contact: '555-0100',
};

let handleCount = 0;

/** A signed-in nurse with a handle. */
export async function join(server, handle = `member${++handleCount}`) {
  const nurse = await server.signIn();
  assert.equal((await nurse.put('/handle', {handle, role: 'rn'})).status, 200);
  return {...nurse, handle};
}

export async function joinAsSeller(server) {
  const seller = await join(server);
  await grantAccess(server, seller.id);
  return seller;
}

export function ask(sender, receiver) {
  return sender.post('/friends/requests', {userId: receiver.id});
}

/** The ids on each of her lists that has any. */
export async function listsOf(nurse) {
  const {me, ...lists} = (await nurse.get('/friends')).body;
  const filled = Object.entries(lists).filter(([, people]) => people.length > 0);
  return Object.fromEntries(filled.map(([list, people]) => [list, people.map(({id}) => id)]));
}

export function tryPost(seller, changes) {
  return seller.put(`/listings/${randomUUID()}`, {...LISTING, ...changes});
}

export async function post(seller, changes) {
  const {status, body} = await tryPost(seller, changes);
  assert.equal(status, 200);
  return {...body, path: `/listings/${body.id}`};
}

export async function titlesFor(nurse, query = {}) {
  const {body} = await nurse.get(`/listings?${new URLSearchParams(query)}`);
  return body.listings.map(({title}) => title);
}
