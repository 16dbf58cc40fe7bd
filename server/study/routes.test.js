import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {DAILY_LIMIT} from '../../common/study/limits.js';
import {DAY_MS} from '../../common/time.js';
import samples from '../../dev/server/devAiLessons.json' with {type: 'json'};
import {assertRefused} from '../../test/server/assertRefused.js';
import {dumpTables} from '../../test/server/database.js';
import {subscriber} from '../../test/server/grantAccess.js';
import {QUIZ, startServerWithAi, study} from '../../test/server/serverWithAi.js';

const {server, ai, resetAi, stop} = await startServerWithAi();
beforeEach(resetAi);
after(stop);

function studyAtOnce(nurse, times) {
  return Promise.all(Array.from({length: times}, () => study(nurse)));
}

test('each question’s right answer is still right after the shuffle', async () => {
  const {body} = await study(await subscriber(server));
  assert.deepEqual(
    body.questions.map(({choices, correctIndex}) => choices[correctIndex]),
    samples.quiz.questions.map(({correctAnswer}) => correctAnswer),
  );
});

test('an explanation comes back as the model wrote it', async () => {
  const {body} = await study(await subscriber(server), {kind: 'explanation'});
  assert.equal(body.explanation, samples.explanation.explanation);
});

test('the model is told her role', async () => {
  await study(await subscriber(server), {role: 'cna'});
  assert.match(ai.requests[0].body.messages[0].content, /Certified nursing assistant.*plain words/);
});

test('the model is given the schema', async () => {
  await study(await subscriber(server));
  assert.equal(ai.requests[0].body.response_format.json_schema.schema.properties.questions.minItems, 5);
});

test('names and digits that reach the server don’t reach the model', async () => {
  await study(await subscriber(server), {topic: 'mrs brown in 412 has chf'});
  assert.equal(ai.requests[0].body.messages[1].content, 'in has chf');
});

test('a name that reaches the server is neither stored nor logged', async () => {
  await study(await subscriber(server), {topic: 'mrs brown has chf'});
  assert.doesNotMatch((await dumpTables(server.pool)) + server.logs.join(''), /brown/i);
});

test('a topic with nothing left is refused', async () => {
  assertRefused(await study(await subscriber(server), {topic: 'Mrs. Brown, 412'}), 400, 'emptyTopic');
});

for (const [field, value] of Object.entries({topic: 'pain '.repeat(100), role: 'wizard', kind: 'poem', room: '412'})) {
  test(`a bad ${field} is refused by name`, async () => {
    assertRefused(await study(await subscriber(server), {[field]: value}), 400, 'badRequest', new RegExp(field));
  });
}

test('study needs an account', async () => {
  assertRefused(await server.post('/study', QUIZ), 401, 'notSignedIn');
});

test('study needs a subscription', async () => {
  assertRefused(await study(await server.signIn()), 403, 'needsSubscription');
});

test('she can’t read another nurse’s job', async () => {
  const {body} = await study(await subscriber(server));
  const other = await subscriber(server);
  assertRefused(await other.get(`/study/${body.jobId}`), 404, 'noSuchJob');
});

test('calls made at once can’t pass the daily limit', async () => {
  const replies = await studyAtOnce(await subscriber(server), DAILY_LIMIT + 3);
  assert.equal(replies.filter(({body}) => body.error === 'dailyLimit').length, 3);
});

test('failed jobs don’t count toward the limit', async () => {
  const nurse = await subscriber(server);
  ai.answer = (_request, response) => response.sendStatus(503);
  await studyAtOnce(nurse, DAILY_LIMIT);
  resetAi();
  assert.equal((await study(nurse)).status, 200);
});

test('the limit lifts after 24 hours', async () => {
  const nurse = await subscriber(server);
  await studyAtOnce(nurse, DAILY_LIMIT);
  server.clock.advance(DAY_MS);
  assert.equal((await study(nurse)).status, 200);
});
