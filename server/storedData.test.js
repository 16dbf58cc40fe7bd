import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {after, test} from 'node:test';
import {fitsKind} from '../common/sync/kinds.js';
import {runOnce} from '../dev/server/databases.js';
import {assertRefused} from '../test/server/assertRefused.js';
import {createClient} from '../test/server/client.js';
import {titlesFor} from '../test/server/community.js';
import {createEmptyDatabase} from '../test/server/database.js';
import {startServer} from '../test/server/server.js';
import sample from '../test/storedData/server.json' with {type: 'json'};
import {migrate} from './database.js';
import {createLogger} from './logger.js';
import {listReports} from './reports/listReports.js';

const database = await createEmptyDatabase();
await runOnce(database.url, readFileSync(new URL('../test/storedData/server.sql', import.meta.url), 'utf8'));
await migrate(database.url, createLogger({level: 'silent'}));
const server = await startServer({databaseUrl: database.url, settings: {PASSKEY_ORIGIN: 'https://penlight.example'}});
server.clock.set(sample.takenAt);
after(() => server.stop().then(database.drop));

const nurse = createClient(server.url, sample.token);
const read = async (path) => (await nurse.get(path)).body;
const handlesOf = (people) => people.map(({handle}) => handle);

test('her stored session still opens her account', async () => {
  const {email, handle, role} = await read('/account');
  assert.deepEqual([email, handle, role], ['nurse@example.com', 'test_nurse', 'rn']);
});

test('her stored passkey still signs her in', async () => {
  assert.equal((await server.post('/auth/passkey/verify', {credential: sample.passkeyAnswer})).status, 200);
});

test('her stored purchase still counts, and so does its trial', async () => {
  const {tier, status, trialUsed} = (await read('/billing/entitlement')).entitlement;
  assert.deepEqual([tier, status, trialUsed], ['pro', 'active', true]);
});

test('a new phone gets every stored record and deletion', async () => {
  assert.deepEqual((await read('/sync')).records, sample.syncPage.records);
});

test('every stored record still fits its kind', async () => {
  const misfits = (await read('/sync')).records.filter(({kind, record}) => !fitsKind(kind, record));
  assert.deepEqual(misfits, []);
});

test("her old phone's cursor is still up to date", async () => {
  const {records, lostAfter} = await read(`/sync?cursor=${sample.syncPage.cursor}`);
  assert.deepEqual([records, lostAfter], [[], undefined]);
});

test('a stored edit that is sent again is not taken twice', async () => {
  const {body} = await nurse.put('/sync', {changes: [sample.lastChange]});
  assert.deepEqual(body.records, [sample.syncPage.records.find(({id}) => id === sample.lastChange.id)]);
});

test('her stored friends, requests and blocks are there', async () => {
  const [{friends, incoming}, {people}] = [await read('/friends'), await read('/blocks')];
  assert.deepEqual([friends, incoming, people].map(handlesOf), [['test_friend'], ['test_asker'], ['test_blocked']]);
});

test('her stored listings are there, sold or not', async () => {
  assert.deepEqual(await titlesFor(nurse, {mine: true}), ['Clogs', 'Navy scrubs']);
});

test('a search finds a stored listing', async () => {
  assert.deepEqual(await titlesFor(await server.signIn(), {q: 'worn'}), ['Navy scrubs']);
});

test('her stored quiz opens', async () => {
  assert.equal((await read(`/study/${sample.quizId}`)).questions.length, 5);
});

test('the stored reports are still open', async () => {
  assert.match(await listReports(server.pool), /handle of test_blocked.*AI output/s);
});

test('a stored ban still holds', async () => {
  const banned = await server.signIn('banned@example.com');
  assertRefused(await banned.put('/handle', {handle: 'test_again'}), 409, 'banned');
});
