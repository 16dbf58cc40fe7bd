import {answerWithSample, startAiStandIn} from '../../dev/server/devAi.js';
import {waitForJob} from './client.js';
import {startServer} from './server.js';

export const QUIZ = {kind: 'quiz', role: 'rn', topic: 'heart failure'};

/** The real server, calling a stand-in AI over HTTP. A test sets `ai.answer`, and reads `ai.requests`. */
export async function startServerWithAi(settings) {
  const ai = {answer: answerWithSample, requests: []};
  const standIn = await startAiStandIn((request, response) => {
    ai.requests.push(request);
    return ai.answer(request, response);
  });
  const server = await startServer({settings: {AI_URL: standIn.url, ...settings}});

  function startCopy(ownSettings) {
    return startServer({databaseUrl: server.databaseUrl, settings: {AI_URL: standIn.url, ...ownSettings}});
  }

  function resetAi() {
    Object.assign(ai, {answer: answerWithSample, requests: []});
  }

  async function stop() {
    await server.stop();
    await standIn.stop();
  }

  return {server, ai, aiUrl: standIn.url, startCopy, resetAi, stop};
}

export function waitForLesson(nurse, jobId) {
  return waitForJob(nurse, `/study/${jobId}`);
}

/** Asks as the app does, and gives the last reply. */
export async function study(nurse, changes) {
  const started = await nurse.post('/study', {...QUIZ, ...changes});
  return started.status === 202 ? waitForLesson(nurse, started.body.jobId) : started;
}
