import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MINUTE_MS} from '../../common/time.js';
import {assertRefused} from '../../test/server/assertRefused.js';
import {createAuthenticator} from '../../test/server/authenticator.js';
import {createClient} from '../../test/server/client.js';
import {startServer} from '../../test/server/server.js';

const PASSKEY_ORIGIN = 'https://penlight.example';
const ANDROID_CERT_FINGERPRINTS = Array(32).fill('FF').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'_'.repeat(42)}8`;

const server = await startServer({settings: {PASSKEY_ORIGIN, ANDROID_CERT_FINGERPRINTS}});
after(server.stop);

async function nurseWithPasskey(origin = PASSKEY_ORIGIN) {
  const nurse = await server.signIn();
  const authenticator = createAuthenticator(origin);
  const credential = authenticator.create((await nurse.post('/passkeys/options')).body);
  const {body: passkey} = await nurse.post('/passkeys', {credential});
  const answer = async (changes) => authenticator.get((await server.post('/auth/passkey/options')).body, changes);
  return {nurse, passkey, answer};
}

function verify(credential) {
  return server.post('/auth/passkey/verify', {credential});
}

test('a passkey signs her in to her own account', async () => {
  const {nurse, answer} = await nurseWithPasskey();
  const {token} = (await verify(await answer())).body;
  assert.equal((await createClient(server.url, token).get('/account')).body.id, nurse.id);
});

test('a passkey works from the Android app', async () => {
  const {answer} = await nurseWithPasskey(ANDROID_ORIGIN);
  assert.equal((await verify(await answer())).status, 200);
});

test('the list shows when a passkey was last used', async () => {
  const {nurse, answer} = await nurseWithPasskey();
  server.clock.advance(MINUTE_MS);
  await verify(await answer());
  assert.equal((await nurse.get('/passkeys')).body.passkeys[0].lastUsedAt, server.clock.now());
});

test('a counter that stays at 0 is accepted', async () => {
  const {answer} = await nurseWithPasskey();
  await verify(await answer({counter: 0}));
  assert.equal((await verify(await answer({counter: 0}))).status, 200);
});

test('a counter that goes back is refused', async () => {
  const {answer} = await nurseWithPasskey();
  await verify(await answer({counter: 10}));
  assertRefused(await verify(await answer({counter: 9})), 400, 'passkeyRefused');
});

test('an answer works once, even when it arrives twice at once', async () => {
  const {answer} = await nurseWithPasskey();
  const credential = await answer();
  const replies = await Promise.all([verify(credential), verify(credential)]);
  assert.deepEqual(replies.map(({status}) => status).sort(), [200, 400]);
});

test('an answer is refused after 5 minutes', async () => {
  const {answer} = await nurseWithPasskey();
  const credential = await answer();
  server.clock.advance(5 * MINUTE_MS);
  assertRefused(await verify(credential), 400, 'passkeyRefused');
});

test('an answer given without unlocking the phone is refused', async () => {
  const {answer} = await nurseWithPasskey();
  assertRefused(await verify(await answer({isUnlocked: false})), 400, 'passkeyRefused');
});

test('an answer given to another site is refused', async () => {
  const {answer} = await nurseWithPasskey();
  assertRefused(await verify(await answer({origin: 'https://other.example'})), 400, 'passkeyRefused');
});

test('an answer signed by another key is refused', async () => {
  const [hers, another] = [await nurseWithPasskey(), await nurseWithPasskey()];
  const {response} = await another.answer();
  assertRefused(await verify({...(await hers.answer()), response}), 400, 'passkeyRefused');
});

test('a removed passkey no longer signs in', async () => {
  const {nurse, passkey, answer} = await nurseWithPasskey();
  await nurse.delete(`/passkeys/${passkey.id}`);
  assertRefused(await verify(await answer()), 400, 'unknownPasskey');
});
