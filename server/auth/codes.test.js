import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MINUTE_MS} from '../../common/time.js';
import {assertRefused} from '../../test/server/assertRefused.js';
import {createClient} from '../../test/server/client.js';
import {dumpTables} from '../../test/server/database.js';
import {anotherCode, codeIn, newEmail} from '../../test/server/mail.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
const otherCopy = await startServer({databaseUrl: server.databaseUrl, clock: server.clock});
after(otherCopy.stop);
after(server.stop);

async function askForCode(email = newEmail()) {
  await server.post('/auth/code/request', {email});
  return {email, code: codeIn(server.mails.at(-1))};
}

function verify(attempt) {
  return server.post('/auth/code/verify', attempt);
}

function atOnce(times, call) {
  return Promise.all(Array.from({length: times}, call));
}

function guessWrong({email, code}, times) {
  return atOnce(times, () => verify({email, code: anotherCode(code)}));
}

async function signIn(attempt) {
  const {body} = await verify(attempt);
  return (await createClient(server.url, body.token).get('/account')).body;
}

test('a mailed code signs her in to a new account', async () => {
  const attempt = await askForCode();
  assert.equal(server.mails.at(-1).to, attempt.email);
  assert.equal((await signIn(attempt)).email, attempt.email);
});

test('case, spaces and pasted marks in an address lead to the same account', async () => {
  const {id} = await server.signIn("o'test@example.com");
  const {code} = await askForCode(" O'Test @Example.COM\u200b\n");
  assert.equal((await signIn({email: "O'TEST@example.com ", code})).id, id);
});

test('a code may be typed with spaces or a dash', async () => {
  const {email, code} = await askForCode();
  assert.equal((await verify({email, code: ` ${code.slice(0, 3)} - ${code.slice(3)}`})).status, 200);
});

test('one copy of the server takes a code that another mailed', async () => {
  assert.equal((await otherCopy.post('/auth/code/verify', await askForCode())).status, 200);
});

test('a code works until 10 minutes have passed', async () => {
  const [early, late] = [await askForCode(), await askForCode()];
  server.clock.advance(10 * MINUTE_MS - 1);
  assert.equal((await verify(early)).status, 200);
  server.clock.advance(1);
  assertRefused(await verify(late), 400, 'codeExpired');
});

test('a code works once, even when it arrives four times at once', async () => {
  const attempt = await askForCode();
  const replies = await atOnce(4, () => verify(attempt));
  assert.deepEqual(replies.map(({status}) => status).sort(), [200, 400, 400, 400]);
});

test('the right code works on the fifth try', async () => {
  const attempt = await askForCode();
  await guessWrong(attempt, 4);
  assert.equal((await verify(attempt)).status, 200);
});

test('the right code fails on the sixth try', async () => {
  const attempt = await askForCode();
  await guessWrong(attempt, 5);
  assertRefused(await verify(attempt), 400, 'codeExpired');
});

test('of 30 tries at once, only five are compared', async () => {
  const replies = await guessWrong(await askForCode(), 30);
  const compared = replies.filter(({body}) => body.error === 'wrongCode');
  assert.deepEqual(compared.map(({body}) => body.triesLeft).sort(), [0, 1, 2, 3, 4]);
});

test('a new code brings new tries', async () => {
  const first = await askForCode();
  await guessWrong(first, 5);
  assert.equal((await verify(await askForCode(first.email))).status, 200);
});

test('a code is no good for another address', async () => {
  const {code} = await askForCode();
  assertRefused(await verify({email: newEmail(), code}), 400, 'codeExpired');
});

test('no reply shows whether an address has an account', async () => {
  async function repliesFor(email) {
    const unasked = await verify({email, code: '123456'});
    const asked = await server.post('/auth/code/request', {email});
    const wrong = await verify({email, code: anotherCode(codeIn(server.mails.at(-1)))});
    return [unasked, asked, wrong].map(({status, body}) => ({status, body}));
  }
  const nurse = await server.signIn();
  assert.deepEqual(await repliesFor(nurse.email), await repliesFor(newEmail()));
});

test('no table holds a code or a token', async () => {
  const {token} = (await verify(await askForCode())).body;
  const {code} = await askForCode();
  assert.doesNotMatch(await dumpTables(server.pool), new RegExp(`${token}|\\b${code}\\b`));
});

test('no log holds an address, a code or a token', async () => {
  const attempt = await askForCode();
  const {token} = (await verify(attempt)).body;
  await createClient(server.url, token).get('/account');
  assert.doesNotMatch(server.logs.join(), new RegExp(`${attempt.email}|${token}|\\b${attempt.code}\\b`));
});

test('a sixth code for one address is refused, by any copy of the server', async () => {
  const email = newEmail();
  await atOnce(5, () => askForCode(email));
  assertRefused(await otherCopy.post('/auth/code/request', {email: email.toUpperCase()}), 429, 'tooManyRequests');
  assert.deepEqual(otherCopy.mails, []);
});

test('a whole unit can ask for codes from one IP address', async () => {
  const replies = await atOnce(40, () => server.post('/auth/code/request', {email: newEmail()}));
  assert.deepEqual(new Set(replies.map(({status}) => status)), new Set([204]));
});

test('anything but one plain address is refused', async () => {
  const twoAddresses = ['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'];
  for (const email of [...twoAddresses, '', 'nurse', 'a\0@example.com', `${'a'.repeat(250)}@example.com`, 7]) {
    assertRefused(await server.post('/auth/code/request', {email}), 400, 'badRequest', /^email: /);
  }
});

test('she is told when the mail could not be sent', async (context) => {
  context.mock.method(server.services.mailer, 'sendMail', () => Promise.reject(new Error('Mailbox unavailable')));
  assertRefused(await server.post('/auth/code/request', {email: newEmail()}), 503, 'mailFailed');
});
