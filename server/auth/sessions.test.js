import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {DAY_MS} from '../../common/time.js';
import {assertRefused} from '../../test/server/assertRefused.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
after(server.stop);

test('a call without a good token gets 401', async () => {
  for (const authorization of ['', 'Bearer', 'Bearer unknown', 'Basic abc']) {
    assertRefused(await server.get('/account', {authorization}), 401, 'notSignedIn');
  }
});

test("signing out ends that phone's session and no other", async () => {
  const phone = await server.signIn();
  const otherPhone = await server.signIn(phone.email);
  assert.equal((await phone.post('/auth/sign-out')).status, 204);
  assertRefused(await phone.get('/account'), 401, 'notSignedIn');
  assert.equal((await otherPhone.get('/account')).status, 200);
});

test('a session ends after 180 days unused', async () => {
  const nurse = await server.signIn();
  server.clock.advance(180 * DAY_MS);
  assertRefused(await nurse.get('/account'), 401, 'notSignedIn');
});

test('use keeps a session alive', async () => {
  const nurse = await server.signIn();
  server.clock.advance(179 * DAY_MS);
  await nurse.get('/account');
  server.clock.advance(179 * DAY_MS);
  assert.equal((await nurse.get('/account')).status, 200);
});
