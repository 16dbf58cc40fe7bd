import assert from 'node:assert/strict';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {assertRefused} from '../test/server/assertRefused.js';
import {createClient} from '../test/server/client.js';
import {createEmptyDatabase} from '../test/server/database.js';
import {launchServer, spawnServer} from '../test/server/launch.js';

async function launchOnEmptyDatabase(context) {
  const database = await createEmptyDatabase();
  context.after(database.drop);
  const program = await launchServer(database.url);
  context.after(() => program.stop('SIGKILL'));
  return {program, api: createClient(program.url)};
}

test('the server migrates an empty database before it listens', async (context) => {
  const {api} = await launchOnEmptyDatabase(context);
  assertRefused(await api.post('/auth/code/verify', {email: 'nurse@example.com', code: '123456'}), 400, 'codeExpired');
});

test('the server ends by itself on SIGTERM', async (context) => {
  const {program, api} = await launchOnEmptyDatabase(context);
  await api.get('/health');
  assert.deepEqual(await program.stop('SIGTERM'), [0, null]);
});

test('without a required setting, the server names it and fails', async () => {
  const program = spawnServer({});
  const [output, [exitCode]] = await Promise.all([text(program.stdout), once(program, 'exit')]);
  assert.match(output, /DATABASE_URL must be/);
  assert.equal(exitCode, 1);
});
