import {openSignedIn} from './account.js';
import {tap} from './app.js';
import {createTestServer, reply} from './server/testServer.js';

const QUESTIONS = [
  {question: 'Which lab comes first?', choices: ['Lipase', 'Potassium'], correctIndex: 1, rationale: 'It is wasted.'},
  {question: 'Which position helps?', choices: ['Upright', 'Flat'], correctIndex: 0, rationale: 'It eases breathing.'},
];

/** A test server whose study job ends in `outcome`. */
export function createStudyServer(outcome = {jobId: 'job', questions: QUESTIONS}) {
  const server = createTestServer();
  server.route('POST /study', () => reply(202, {jobId: 'job'}));
  server.route('GET /study/:jobId', () => outcome);
  server.route('POST /study/:jobId/report', () => {});
  return server;
}

export async function openQuizTopics({server = createStudyServer(), ...options} = {}) {
  const phone = await openSignedIn({server, ...options});
  await tap('Study', 'Quiz me');
  return {phone, server};
}
