import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {completion} from '../../dev/server/devAi.js';
import samples from '../../dev/server/devAiLessons.json' with {type: 'json'};
import {assertRefused} from '../../test/server/assertRefused.js';
import {subscriber} from '../../test/server/grantAccess.js';
import {startServerWithAi, study} from '../../test/server/serverWithAi.js';

const {server, ai, startCopy, stop} = await startServerWithAi();
after(stop);

const WHOLE_QUIZ = JSON.stringify(samples.quiz);
const [first, ...rest] = samples.quiz.questions;

function quizWith(changes) {
  return JSON.stringify({questions: [{...first, ...changes}, ...rest]});
}

async function studyWhenAi(respond) {
  ai.answer = (_request, response) => respond(response);
  return study(await subscriber(server));
}

const MALFORMED = {
  prose: 'Here is your quiz!',
  'no content': null,
  'half of the JSON': WHOLE_QUIZ.slice(0, 400),
  'too few questions': JSON.stringify({questions: rest}),
  'a repeated question': quizWith(rest[0]),
  'a blank rationale': quizWith({rationale: ' '}),
  'the right answer among the wrong ones': quizWith({correctAnswer: first.wrongAnswers[0]}),
  'a NUL': quizWith({question: 'Which\0'}),
  'a megabyte of text': quizWith({rationale: 'x'.repeat(1e6)}),
};

for (const [name, content] of Object.entries(MALFORMED)) {
  test(`a reply with ${name} gives no quiz`, async () => {
    assertRefused(await studyWhenAi((response) => response.json(completion(content))), 503, 'aiMalformed');
  });
}

test('a web page in place of a reply gives no quiz', async () => {
  assertRefused(await studyWhenAi((response) => response.send('<html></html>')), 503, 'aiMalformed');
});

test('a quiz inside thinking and a code fence is read', async () => {
  const content = `<think>Five {questions}.</think>\n\`\`\`json\n${WHOLE_QUIZ}\n\`\`\`\n`;
  const {body} = await studyWhenAi((response) => response.json(completion(content)));
  assert.equal(body.questions.length, 5);
});

test('a reply that ran out of tokens is cut off, even if it parses', async () => {
  assertRefused(await studyWhenAi((response) => response.json(completion(WHOLE_QUIZ, 'length'))), 503, 'aiCutOff');
});

test('a reply whose connection breaks is cut off', async () => {
  const reply = await studyWhenAi((response) => response.write('{"choices": [', () => response.destroy()));
  assertRefused(reply, 503, 'aiCutOff');
});

for (const status of [307, 401, 403, 404, 429, 500]) {
  test(`the AI server’s ${status} is not relayed`, async () => {
    assertRefused(await studyWhenAi((response) => response.sendStatus(status)), 503, 'aiUnavailable');
  });
}

test('an AI server that hangs up is unavailable', async () => {
  assertRefused(await studyWhenAi((response) => response.destroy()), 503, 'aiUnavailable');
});

test('a reply that never ends is too slow', async (context) => {
  const impatient = await startCopy({AI_TIMEOUT_SECONDS: '0.1'});
  context.after(impatient.stop);
  ai.answer = (_request, response) => response.write(' ');
  assertRefused(await study(await subscriber(impatient)), 503, 'aiTooSlow');
});
