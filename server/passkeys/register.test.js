import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {createAuthenticator} from '../../test/server/authenticator.js';
import {startServer} from '../../test/server/server.js';

const PASSKEY_ORIGIN = 'https://penlight.example';
const server = await startServer({settings: {PASSKEY_ORIGIN}});
after(server.stop);

async function newCredential(nurse, changes, authenticator = createAuthenticator(PASSKEY_ORIGIN)) {
  return authenticator.create((await nurse.post('/passkeys/options')).body, changes);
}

async function addPasskey(nurse, changes, authenticator) {
  return nurse.post('/passkeys', {credential: await newCredential(nurse, changes, authenticator)});
}

async function listPasskeys(nurse) {
  return (await nurse.get('/passkeys')).body.passkeys;
}

test('the options name the site, and require a discoverable, unlocked passkey', async () => {
  const nurse = await server.signIn();
  const {rp, authenticatorSelection} = (await nurse.post('/passkeys/options')).body;
  assert.equal(rp.id, 'penlight.example');
  assert.deepEqual(authenticatorSelection, {
    residentKey: 'required',
    requireResidentKey: true,
    userVerification: 'required',
  });
});

test('a new passkey is listed under its name', async () => {
  const nurse = await server.signIn();
  const {body} = await nurse.post('/passkeys', {credential: await newCredential(nurse), name: ' Work phone '});
  assert.deepEqual(await listPasskeys(nurse), [
    {id: body.id, name: 'Work phone', createdAt: server.clock.now(), lastUsedAt: null},
  ]);
});

test('the options exclude the passkeys that she has', async () => {
  const nurse = await server.signIn();
  const authenticator = createAuthenticator(PASSKEY_ORIGIN);
  await addPasskey(nurse, {}, authenticator);
  const {body} = await nurse.post('/passkeys/options');
  assert.deepEqual(body.excludeCredentials, [{id: authenticator.id, type: 'public-key'}]);
});

test('a passkey belongs to one account', async () => {
  const authenticator = createAuthenticator(PASSKEY_ORIGIN);
  await addPasskey(await server.signIn(), {}, authenticator);
  assertRefused(await addPasskey(await server.signIn(), {}, authenticator), 409, 'passkeyExists');
});

test("a passkey made for a colleague's account is refused", async () => {
  const [nurse, colleague] = [await server.signIn(), await server.signIn()];
  assertRefused(await nurse.post('/passkeys', {credential: await newCredential(colleague)}), 400, 'passkeyRefused');
});

test('a passkey made on another site is refused', async () => {
  assertRefused(await addPasskey(await server.signIn(), {origin: 'https://other.example'}), 400, 'passkeyRefused');
});

test('a garbled passkey is refused', async () => {
  const nurse = await server.signIn();
  const credential = {id: 'abcd', response: {clientDataJSON: '%', attestationObject: 'abcd'}};
  assertRefused(await nurse.post('/passkeys', {credential}), 400, 'passkeyRefused');
});

test('an account holds 20 passkeys, even when more arrive at once', async () => {
  const nurse = await server.signIn();
  const credentials = await Promise.all(Array.from({length: 23}, () => newCredential(nurse)));
  await Promise.all(credentials.map((credential) => nurse.post('/passkeys', {credential})));
  assert.equal((await listPasskeys(nurse)).length, 20);
  assertRefused(await nurse.post('/passkeys/options'), 409, 'tooManyPasskeys');
});

test("she can't remove a colleague's passkey", async () => {
  const [nurse, colleague] = [await server.signIn(), await server.signIn()];
  const {body: passkey} = await addPasskey(colleague);
  await nurse.delete(`/passkeys/${passkey.id}`);
  assert.deepEqual(await listPasskeys(colleague), [passkey]);
});
