import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {assertRefused} from '../test/server/assertRefused.js';
import {startServer} from '../test/server/server.js';

const server = await startServer({settings: {PASSKEY_ORIGIN: 'https://penlight.example'}});
after(server.stop);

function post(body, headers) {
  return server.post('/auth/code/request', body, headers);
}

test('every reply is marked as ours and is not to be cached', async () => {
  const replies = [server.head('/ping'), server.get('/account'), server.get('/nowhere'), post('{')];
  for (const {headers} of await Promise.all(replies)) {
    assert.deepEqual([headers.get('x-penlight-api'), headers.get('cache-control')], ['1', 'no-store']);
  }
});

test('an unknown route gets a 404 in JSON', async () => {
  assertRefused(await server.get('/nowhere'), 404, 'notFound');
});

test('broken JSON is named', async () => {
  assertRefused(await post('{"email":'), 400, 'badRequest', /JSON/);
});

test('a body of another type is told which to use', async () => {
  assertRefused(await post('hello', {'content-type': 'text/plain'}), 400, 'badRequest', /application\/json/);
});

test('a body that fails to decompress is a 400', async () => {
  assertRefused(await post('{}', {'content-encoding': 'gzip'}), 400, 'badRequest', /can't be read/);
});

test('a wrong type is named with its field', async () => {
  assertRefused(await post({email: []}), 400, 'badRequest', /^email: .*expected string/);
});

test('an unknown field is named', async () => {
  assertRefused(await post({email: 'nurse@example.com', room: '12'}), 400, 'badRequest', /"room"/);
});

test('an oversized body gets a 413 that states the limit', async () => {
  assertRefused(await post({email: 'a'.repeat(40_000)}), 413, 'tooLarge', /32768 bytes/);
});

test('an id that is not a UUID is named', async () => {
  const nurse = await server.signIn();
  assertRefused(await nurse.delete('/passkeys/12'), 400, 'badRequest', /^id: Invalid UUID/);
});

test('a broken escape in the path is a 400', async () => {
  assertRefused(await server.delete('/passkeys/%E0%A4%A'), 400, 'badRequest', /escape/);
});

test('no JSON in any field of a sign-in gets anything but a 400', async () => {
  const value = fc.oneof(fc.jsonValue(), fc.string({unit: 'binary-ascii'}));
  const response = fc.record({clientDataJSON: value, authenticatorData: value, signature: value});
  const calls = fc.oneof(
    fc.tuple(fc.constant('/auth/code/verify'), fc.record({email: fc.oneof(value, fc.emailAddress()), code: value})),
    fc.tuple(fc.constant('/auth/passkey/verify'), fc.record({credential: fc.record({id: value, response})})),
  );
  const isRefused = async ([path, body]) => (await server.post(path, body)).status === 400;
  await fc.assert(fc.asyncProperty(calls, isRefused), {seed: 3, numRuns: 200});
});

test("a request's log line has its route, and none of its address or query", async () => {
  await server.delete('/passkeys/Test-Patient?room=Test-Room');
  assert.equal(JSON.parse(server.logs.at(-1)).route, '/passkeys/:id');
  assert.doesNotMatch(server.logs.join(), /Test-/);
});

test("an unexpected error's message reaches neither the caller nor the log", async (context) => {
  const nurse = await server.signIn();
  context.mock.method(server.pool, 'query', () => Promise.reject(new Error('invalid input "Test Patient"')));
  const reply = await nurse.get('/account');
  assertRefused(reply, 500, 'serverError');
  assert.match(server.logs.join(), /request failed/);
  assert.doesNotMatch(reply.body.message + server.logs.join(), /Test Patient/);
});
