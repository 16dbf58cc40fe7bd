import {waitForJob} from '../client.js';
import {QUIZ, study} from '../serverWithAi.js';
import {PRIVATE_TEXT} from './parts.js';

const JPEG = {'content-type': 'image/jpeg'};
const USUAL_PHOTO_BYTES = 400_000;

async function finishedQuiz({nurse}) {
  return {id: (await study(nurse, {topic: PRIVATE_TEXT})).body.jobId};
}

export const TOOL_CALLS = {
  'POST /study': ({size}) => ({body: {...QUIZ, topic: 'fluids in heart failure '.repeat(size)}}),
  'GET /study/:jobId': finishedQuiz,
  'POST /study/:jobId/report': async (scene) => ({
    ...(await finishedQuiz(scene)),
    body: {reason: 'wrong', question: 0},
  }),
  'GET /health-topics': () => ({query: {icd: 'I50.9'}}),
  'POST /rhythm/analyze': ({size}) => ({file: Buffer.alloc(size * USUAL_PHOTO_BYTES), headers: JPEG}),
  'GET /rhythm/analyze/:jobId': async ({nurse}) => {
    const {jobId} = (await nurse.post('/rhythm/analyze', Buffer.alloc(USUAL_PHOTO_BYTES), JPEG)).body;
    await waitForJob(nurse, `/rhythm/analyze/${jobId}`);
    return {id: jobId};
  },
};
