import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {assertRefused} from '../../test/server/assertRefused.js';
import {subscriber} from '../../test/server/grantAccess.js';
import {QUIZ, startServerWithAi, waitForLesson} from '../../test/server/serverWithAi.js';
import {ALIVE_MS} from './jobs.js';
import {insertJobWithinLimit, keepJobsAlive} from './queries.js';

const {server, ai, startCopy, resetAi, stop} = await startServerWithAi();
beforeEach(resetAi);
after(stop);

/** A running job's row, as another copy of the server would leave it. */
function jobOfAnotherCopy(nurse) {
  const now = server.clock.now();
  return insertJobWithinLimit(server.pool, {...QUIZ, userId: nurse.id, now, aliveUntil: now + ALIVE_MS}, 1);
}

test('calls answer 202 while the model is still writing', async () => {
  ai.answer = () => {};
  const nurse = await subscriber(server);
  const started = await nurse.post('/study', QUIZ);
  const polled = await nurse.get(`/study/${started.body.jobId}`);
  assert.deepEqual([started.status, polled.status], [202, 202]);
});

test('a job started on one copy of the server is read from another', async (context) => {
  const copy = await startCopy();
  context.after(copy.stop);
  const nurse = await subscriber(copy);
  const {body} = await nurse.post('/study', QUIZ);
  assert.equal((await waitForLesson(await server.signIn(nurse.email), body.jobId)).status, 200);
});

test('a job whose server is stopped ends in a retry', async () => {
  ai.answer = () => {};
  const copy = await startCopy();
  const nurse = await subscriber(copy);
  const {body} = await nurse.post('/study', QUIZ);
  await copy.stop();
  assertRefused(await waitForLesson(await server.signIn(nurse.email), body.jobId), 503, 'interrupted', /Try again/);
});

test('a job whose server died ends in a retry', async () => {
  const nurse = await subscriber(server);
  const jobId = await jobOfAnotherCopy(nurse);
  server.clock.advance(ALIVE_MS);
  assertRefused(await nurse.get(`/study/${jobId}`), 503, 'interrupted', /Try again/);
});

test('a job whose server died doesn’t count toward the limit', async () => {
  const nurse = await subscriber(server);
  await jobOfAnotherCopy(nurse);
  server.clock.advance(ALIVE_MS);
  assert.ok(await jobOfAnotherCopy(nurse));
});

test('a heartbeat keeps a long job running', async () => {
  const nurse = await subscriber(server);
  const jobId = await jobOfAnotherCopy(nurse);
  server.clock.advance(ALIVE_MS);
  await keepJobsAlive(server.pool, [jobId], server.clock.now() + ALIVE_MS);
  assert.equal((await nurse.get(`/study/${jobId}`)).status, 202);
});
