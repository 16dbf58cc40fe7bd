import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {subscriber} from '../../test/server/grantAccess.js';
import {startServerWithAi, study} from '../../test/server/serverWithAi.js';

const {ai, aiUrl, startCopy, stop} = await startServerWithAi();
after(stop);

async function studyWith(settings) {
  const copy = await startCopy(settings);
  return study(await subscriber(copy)).finally(copy.stop);
}

for (const path of ['/', '/v1', '/v1/', '/v1/chat/completions']) {
  test(`AI_URL may end in ${path}`, async () => {
    assert.equal((await studyWith({AI_URL: aiUrl + path})).status, 200);
  });
}

test('the operator’s key, model and extra fields are sent', async () => {
  await studyWith({AI_KEY: 'test-key', AI_MODEL: 'test-model', AI_EXTRA_BODY: '{"reasoning_effort": "none"}'});
  const {headers, body} = ai.requests.at(-1);
  assert.deepEqual(
    [headers.authorization, body.model, body.reasoning_effort],
    ['Bearer test-key', 'test-model', 'none'],
  );
});

for (const [name, value] of [
  ['AI_URL', ''],
  ['AI_URL', 'no address'],
  ['AI_EXTRA_BODY', '{oops'],
  ['AI_TIMEOUT_SECONDS', '600'],
]) {
  test(`${name}="${value}" answers 503 and names the setting`, async () => {
    assertRefused(await studyWith({[name]: value}), 503, 'notConfigured', new RegExp(name));
  });
}
