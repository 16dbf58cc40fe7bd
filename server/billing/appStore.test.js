import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startServerWithStores} from '../../test/stores/serverWithStores.js';
import {createCertificateChain} from '../../test/stores/signing.js';

const {server, apple, show, notify, paidCall} = await startServerWithStores();
const anotherChain = createCertificateChain();
after(server.stop);

async function assertRefused(proof) {
  const {status, body} = await server.post('/billing/purchases', {store: 'apple', proof});
  assert.deepEqual([status, body.error], [400, 'purchaseRefused']);
}

test("App Review's sandbox purchase is accepted", async () => {
  assert.equal((await show(server, apple.sell({environment: 'Sandbox'}))).tier, 'pro');
});

test('a sandbox notification is acted on', async () => {
  const nurse = await server.signIn();
  await notify(apple.sell({environment: 'Sandbox', accountId: nurse.id}).notification());
  assert.equal(await paidCall(nurse), 200);
});

for (const [name, fields] of Object.entries({
  'signed under another root': {signer: anotherChain},
  'for another app': {bundleId: 'com.example.other'},
  'from Xcode': {environment: 'Xcode'},
  'from local testing': {environment: 'LocalTesting'},
})) {
  test(`a transaction ${name} is refused`, () => assertRefused(apple.sell(fields).receipt.proof));
}

test('a transaction that was changed after signing is refused', async () => {
  const [header, , signature] = apple.sell().receipt.proof.split('.');
  const [, payload] = apple.sell().receipt.proof.split('.');
  await assertRefused([header, payload, signature].join('.'));
});

test('text that is no transaction is refused', () => assertRefused('paid'));

test('a notification signed under another root is refused', async () => {
  assert.equal(await notify(apple.sell({signer: anotherChain}).notification()), 400);
});

test('a notification with no payload is refused', async () => {
  assert.equal(await notify({...apple.testNotification(), body: {}}), 400);
});
