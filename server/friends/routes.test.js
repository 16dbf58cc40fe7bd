import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {DAY_MS} from '../../common/time.js';
import {assertRefused} from '../../test/server/assertRefused.js';
import {ask, join, listsOf} from '../../test/server/community.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
after(server.stop);

let sender;
let receiver;
beforeEach(async () => {
  [sender, receiver] = [await join(server), await join(server)];
  await ask(sender, receiver);
});

function answer(verb) {
  return receiver.post(`/friends/requests/${sender.id}/${verb}`);
}

async function bothLists() {
  return [await listsOf(sender), await listsOf(receiver)];
}

test('a request shows on both sides', async () => {
  assert.deepEqual(await bothLists(), [{outgoing: [receiver.id]}, {incoming: [sender.id]}]);
});

test('accepting makes them friends', async () => {
  await answer('accept');
  assert.deepEqual(await bothLists(), [{friends: [receiver.id]}, {friends: [sender.id]}]);
});

test('declining clears the request', async () => {
  await answer('decline');
  assert.deepEqual(await bothLists(), [{}, {}]);
});

test('a declined request can be sent again only after 30 days', async () => {
  await answer('decline');
  assertRefused(await ask(sender, receiver), 409, 'askedRecently', /30 days/);
  server.clock.advance(30 * DAY_MS);
  assert.equal((await ask(sender, receiver)).status, 201);
});

test('the one who declined can ask at once', async () => {
  await answer('decline');
  assert.deepEqual((await ask(receiver, sender)).body, {state: 'pending'});
});

test('a withdrawn request cannot be accepted', async () => {
  await sender.delete(`/friends/requests/${receiver.id}`);
  assertRefused(await answer('accept'), 404, 'noSuchLink');
});

test('removing a friend ends it for both', async () => {
  await answer('accept');
  await receiver.delete(`/friends/${sender.id}`);
  assert.deepEqual(await bothLists(), [{}, {}]);
});

test('two requests that cross make one friendship', async () => {
  const [one, other] = [await join(server), await join(server)];
  const replies = await Promise.all([ask(one, other), ask(other, one)]);
  assert.deepEqual(replies.map(({body}) => body.state).sort(), ['accepted', 'pending']);
  assert.deepEqual(await listsOf(one), {friends: [other.id]});
});

test('she cannot accept her own request', async () => {
  assertRefused(await sender.post(`/friends/requests/${receiver.id}/accept`), 404, 'noSuchLink');
});

test("a third nurse cannot change others' requests", async () => {
  const third = await join(server);
  await third.post(`/friends/requests/${sender.id}/accept`);
  await third.post(`/friends/requests/${sender.id}/decline`);
  await third.delete(`/friends/requests/${receiver.id}`);
  assert.deepEqual(await bothLists(), [{outgoing: [receiver.id]}, {incoming: [sender.id]}]);
  assert.deepEqual(await listsOf(third), {});
});

test('a request to herself is refused, whatever the case of her id', async () => {
  assertRefused(await ask(sender, {id: sender.id.toUpperCase()}), 400, 'yourself');
});

test('a repeated request is refused', async () => {
  assertRefused(await ask(sender, receiver), 409, 'alreadyRequested');
});

test('a request to a friend is refused', async () => {
  await answer('accept');
  assertRefused(await ask(receiver, sender), 409, 'alreadyFriends');
});

test('the 51st request in a day is refused', async () => {
  await Promise.all(Array.from({length: 49}, () => ask(sender, receiver)));
  assertRefused(await ask(sender, await join(server)), 429, 'tooManyRequests');
});

test('deleting an account removes its links', async () => {
  await sender.delete('/account');
  assert.deepEqual(await listsOf(receiver), {});
});

test('the lists need a sign-in', async () => {
  assertRefused(await server.get('/friends'), 401, 'notSignedIn');
});
