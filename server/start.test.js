import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {assertRefused} from '../test/server/assertRefused.js';
import {createClient} from '../test/server/client.js';
import {createEmptyDatabase} from '../test/server/database.js';

const SETTINGS = {
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'penlight@example.com',
  PORT: '0',
  LISTEN_HOST: '127.0.0.1',
};

function launch(env) {
  return spawn(process.execPath, [path.join(import.meta.dirname, 'start.js')], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function launchOnEmptyDatabase(t) {
  const database = await createEmptyDatabase();
  const program = launch({...SETTINGS, DATABASE_URL: database.url});
  t.after(() => program.kill('SIGKILL'));
  t.after(database.drop);
  for await (const line of createInterface(program.stdout)) {
    const {msg, port} = JSON.parse(line);
    if (msg === 'listening') {
      return {program, api: createClient(`http://127.0.0.1:${port}`)};
    }
  }
  throw new Error('The server never listened.');
}

test('the server migrates an empty database before it listens', async (t) => {
  const {api} = await launchOnEmptyDatabase(t);
  assertRefused(await api.post('/auth/code/verify', {email: 'nurse@example.com', code: '123456'}), 400, 'codeExpired');
});

test('the server ends by itself on SIGTERM', async (t) => {
  const {program, api} = await launchOnEmptyDatabase(t);
  await api.get('/health');
  program.kill('SIGTERM');
  assert.deepEqual(await once(program, 'exit'), [0, null]);
});

test('without a required setting, the server names it and fails', async () => {
  const program = launch(SETTINGS);
  const [output, [exitCode]] = await Promise.all([text(program.stdout), once(program, 'exit')]);
  assert.match(output, /DATABASE_URL must be/);
  assert.equal(exitCode, 1);
});
