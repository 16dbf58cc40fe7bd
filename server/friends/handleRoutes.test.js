import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {ask, join} from '../../test/server/community.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
after(server.stop);

async function search(nurse, q) {
  return (await nurse.get(`/people?${new URLSearchParams({q})}`)).body.people;
}

async function handlesFound(q) {
  return (await search(await server.signIn(), q)).map(({handle}) => handle);
}

test('a handle is unique whatever its case', async () => {
  await join(server, 'NightOwl');
  const second = await server.signIn();
  assertRefused(await second.put('/handle', {handle: 'nightowl'}), 409, 'handleTaken');
});

test('she can change the case of her own handle', async () => {
  const nurse = await join(server, 'lark');
  assert.equal((await nurse.put('/handle', {handle: 'Lark'})).body.handle, 'Lark');
});

test('a malformed handle is refused with its cause', async () => {
  const nurse = await server.signIn();
  assertRefused(await nurse.put('/handle', {handle: 'night owl'}), 400, 'badRequest', /handle: Use only/);
});

test('a result shows handle and role, and no email address', async () => {
  const found = await join(server, 'Wren');
  assert.deepEqual(await search(await join(server), ' @WRE '), [{id: found.id, handle: 'Wren', role: 'rn'}]);
});

test('nobody is found by email address', async () => {
  const {email} = await join(server);
  assert.deepEqual(await handlesFound(email), []);
});

test('she does not find herself', async () => {
  assert.deepEqual(await search(await join(server, 'solo'), 'solo'), []);
});

test('% and _ in a search are plain characters', async () => {
  await join(server, 'icu_rn');
  await join(server, 'icuXrn');
  assert.deepEqual(await handlesFound('icu_'), ['icu_rn']);
  assert.deepEqual(await handlesFound('%'), []);
});

test('an empty search lists nobody', async () => {
  await join(server);
  assert.deepEqual(await handlesFound('@'), []);
});

test('a request needs a handle to come from', async () => {
  assertRefused(await ask(await server.signIn(), await join(server)), 409, 'handleNeeded');
});
