import assert from 'node:assert/strict';
import {EventEmitter, once} from 'node:events';
import {test} from 'node:test';
import {startServer} from '../test/server/server.js';

test('a call under way is answered before the server stops', async () => {
  const outbox = new EventEmitter();
  const server = await startServer({mailer: {sendMail: () => new Promise((finish) => outbox.emit('sending', finish))}});
  const reply = server.post('/auth/code/request', {email: 'nurse@example.com'});
  const [finishSending] = await once(outbox, 'sending');

  const stopped = server.stop();
  await assert.rejects(server.head('/ping'));
  finishSending();

  assert.equal((await reply).status, 204);
  await stopped;
});
