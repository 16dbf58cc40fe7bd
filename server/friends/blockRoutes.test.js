import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {ask, join, joinAsSeller, listsOf, post, titlesFor} from '../../test/server/community.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
after(server.stop);

let nurse;
let blocked;
beforeEach(async () => {
  [nurse, blocked] = [await join(server), await joinAsSeller(server)];
  await ask(nurse, blocked);
  await ask(blocked, nurse);
  await nurse.put(`/blocks/${blocked.id}`);
});

async function finds(searcher, other) {
  return (await searcher.get(`/people?q=${other.handle}`)).body.people.some(({id}) => id === other.id);
}

test('a block ends the friendship', async () => {
  assert.deepEqual([await listsOf(nurse), await listsOf(blocked)], [{}, {}]);
});

test('neither finds the other', async () => {
  assert.deepEqual([await finds(nurse, blocked), await finds(blocked, nurse)], [false, false]);
});

test('to the blocked, a block looks like an account that is gone', async () => {
  assertRefused(await ask(blocked, nurse), 404, 'noSuchPerson');
  assert.deepEqual((await blocked.get('/blocks')).body.people, []);
});

test("a blocked seller's listings are hidden from her alone", async () => {
  const {title, path} = await post(blocked);
  assert.deepEqual(await titlesFor(nurse), []);
  assertRefused(await nurse.get(path), 404, 'noSuchListing');
  assert.deepEqual(await titlesFor(await join(server)), [title]);
});

test('the blocked cannot lift the block', async () => {
  await blocked.delete(`/blocks/${nurse.id}`);
  assert.deepEqual((await nurse.get('/blocks')).body.people, [{id: blocked.id, handle: blocked.handle, role: 'rn'}]);
});

test('unblocking lets them ask again', async () => {
  await nurse.delete(`/blocks/${blocked.id}`);
  assert.deepEqual((await ask(blocked, nurse)).body, {state: 'pending'});
});

test('she cannot block herself', async () => {
  assertRefused(await nurse.put(`/blocks/${nurse.id}`), 400, 'yourself');
});
