import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {after, beforeEach, test} from 'node:test';
import {promisify} from 'node:util';
import {assertRefused} from '../../test/server/assertRefused.js';
import {ask, join, joinAsSeller, listsOf, post, titlesFor, tryPost} from '../../test/server/community.js';
import {startServer} from '../../test/server/server.js';

const server = await startServer();
after(server.stop);

let reporter;
let seller;
let listing;
beforeEach(async () => {
  await server.pool.query('DELETE FROM users');
  [reporter, seller] = [await join(server), await joinAsSeller(server)];
  listing = await post(seller);
});

async function command(...args) {
  const env = {DATABASE_URL: server.databaseUrl};
  return (await promisify(execFile)(process.execPath, [`${import.meta.dirname}/command.js`, ...args], {env})).stdout;
}

async function report(kind, note) {
  await reporter.post('/reports', {kind, subjectId: kind === 'listing' ? listing.id : seller.id, reason: 'scam', note});
  return (await server.pool.query('SELECT id FROM reports')).rows[0].id;
}

async function reportAiOutput() {
  const {rows} = await server.pool.query(
    `INSERT INTO study_reports (user_id, job_id, role, topic, reason, content, created_at)
     VALUES ($1, $2, 'rn', 'sepsis', 'wrong', 'A wrong answer', now()) RETURNING id`,
    [reporter.id, randomUUID()],
  );
  return rows[0].id;
}

test('the list shows what was reported, and why', async () => {
  const id = await report('listing', 'Wants gift cards');
  assert.match(await command(), new RegExp(`${id}.*${seller.handle}.*scam.*Navy scrubs.*Wants gift cards`, 's'));
});

test("the list leaves out a note's control characters", async () => {
  await report('listing', 'one\u001btwo');
  assert.match(await command(), /one two/);
});

test('the list shows reports of AI output', async () => {
  await reportAiOutput();
  assert.match(await command(), /AI output.*wrong.*sepsis.*A wrong answer/s);
});

test('a report of AI output can be dismissed', async () => {
  await command('dismiss', await reportAiOutput());
  assert.equal(await command(), 'No open reports.\n');
});

test('dismiss closes the report and leaves the listing', async () => {
  await command('dismiss', await report('listing'));
  assert.deepEqual([await command(), await titlesFor(reporter)], ['No open reports.\n', [listing.title]]);
});

test('remove takes down the listing', async () => {
  await command('remove', await report('listing'));
  assert.deepEqual(await titlesFor(reporter), []);
});

test('remove takes a handle away for good', async () => {
  await command('remove', await report('handle'));
  assert.equal((await seller.get('/friends')).body.me.handle, null);
  assertRefused(await seller.put('/handle', {handle: seller.handle.toUpperCase()}), 409, 'handleTaken');
});

test('ban puts an account out of the community', async () => {
  await ask(seller, reporter);
  await command('ban', await report('handle'));
  assert.deepEqual([await titlesFor(reporter), await listsOf(reporter)], [[], {}]);
  assertRefused(await seller.put('/handle', {handle: 'fresh_start'}), 409, 'banned');
  assertRefused(await tryPost(seller), 409, 'handleNeeded');
});

test('an unknown report fails, and says so', async () => {
  await assert.rejects(command('remove', randomUUID()), {code: 1, stderr: /No open report/});
});

test('an unknown verdict fails with the usage', async () => {
  await assert.rejects(command('delete', randomUUID()), {code: 1, stderr: /dismiss ID/});
});
