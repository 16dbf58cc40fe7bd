import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {createAuthenticator} from '../../test/server/authenticator.js';
import {dumpTables} from '../../test/server/database.js';
import {startServer} from '../../test/server/server.js';

const PASSKEY_ORIGIN = 'https://penlight.example';
const server = await startServer({settings: {PASSKEY_ORIGIN}});
after(server.stop);

test('a new account has no handle or role yet', async () => {
  const nurse = await server.signIn();
  assert.deepEqual((await nurse.get('/account')).body, {id: nurse.id, email: nurse.email, handle: null, role: null});
});

test('deleting the account signs out all of her phones', async () => {
  const phone = await server.signIn();
  const otherPhone = await server.signIn(phone.email);
  assert.equal((await phone.delete('/account')).status, 204);
  assertRefused(await otherPhone.get('/account'), 401, 'notSignedIn');
});

test('deleting the account leaves her id and address in no table', async () => {
  const nurse = await server.signIn();
  const {body: options} = await nurse.post('/passkeys/options');
  await nurse.post('/passkeys', {credential: createAuthenticator(PASSKEY_ORIGIN).create(options)});
  await nurse.post('/passkeys/options');
  await server.post('/auth/code/request', {email: nurse.email});
  await nurse.delete('/account');
  assert.doesNotMatch(await dumpTables(server.pool), new RegExp(`${nurse.id}|${nurse.email}`));
});

test("deleting an account leaves a colleague's alone", async () => {
  const [nurse, colleague] = [await server.signIn(), await server.signIn()];
  await nurse.delete('/account');
  assert.equal((await colleague.get('/account')).status, 200);
});

test('every table that refers to a user loses its rows with her', async () => {
  const {rows} = await server.pool.query(
    "SELECT conname FROM pg_constraint WHERE confrelid = 'users'::regclass AND confdeltype <> 'c'",
  );
  assert.deepEqual(rows, []);
});
