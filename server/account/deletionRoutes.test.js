import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {anotherCode, codeIn, newEmail} from '../../test/server/mail.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
after(server.stop);

function submit(fields) {
  return server.post('/delete-account', new URLSearchParams(fields));
}

async function askForCode(email) {
  await submit({email});
  return {email, code: codeIn(server.mails.at(-1))};
}

test('the page warns that the store keeps billing', async () => {
  assert.match((await server.get('/delete-account')).body, /doesn't cancel a subscription/);
});

test('a mailed code deletes the account', async () => {
  const nurse = await server.signIn();
  assert.match((await submit(await askForCode(nurse.email))).body, /Account deleted/);
  assertRefused(await nurse.get('/account'), 401, 'notSignedIn');
});

test('a wrong code deletes nothing', async () => {
  const nurse = await server.signIn();
  const {email, code} = await askForCode(nurse.email);
  assert.match((await submit({email, code: anotherCode(code)})).body, /That code is wrong/);
  assert.equal((await nurse.get('/account')).status, 200);
});

test('the first step is the same with or without an account', async () => {
  const pageFor = async (email) => (await submit({email})).body.replaceAll(email, '');
  const nurse = await server.signIn();
  assert.equal(await pageFor(nurse.email), await pageFor(newEmail()));
});

test('the owner of a mailbox with no account is told that nothing was deleted', async () => {
  assert.match((await submit(await askForCode(newEmail()))).body, /nothing was deleted/);
});

test('a code mailed for deletion signs nobody in', async () => {
  assertRefused(await server.post('/auth/code/verify', await askForCode(newEmail())), 400, 'wrongCode');
});

test('a mistyped address comes back on the form as text', async () => {
  const {status, body} = await submit({email: '"Nurse" <nurse@example.com>'});
  assert.equal(status, 400);
  assert.match(body, /value="&quot;Nurse&quot; &lt;nurse@example.com&gt;"/);
});
