import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
after(server.stop);

for (const icd of ['I50.9', 'i509', '%20I50%20.9', 'I50']) {
  test(`icd=${icd} gives heart failure, with no account`, async () => {
    const {body} = await server.get(`/health-topics?icd=${icd}`);
    assert.equal(body.topic.title, 'Heart failure');
  });
}

test('a code with no topic gives null', async () => {
  const {status, body} = await server.get('/health-topics?icd=V89.2XXA');
  assert.deepEqual({status, body}, {status: 200, body: {topic: null}});
});

for (const query of ['', '?icd=', '?icd=heart', '?icd=I50&icd=I10', '?icd=I50.9999999']) {
  test(`the query "${query}" is refused with an example`, async () => {
    assertRefused(await server.get(`/health-topics${query}`), 400, 'badRequest', /I50\.9/);
  });
}

test('the code that she looked up is not logged', async () => {
  await server.get('/health-topics?icd=F10.239');
  assert.doesNotMatch(server.logs.join(''), /F10/);
});
