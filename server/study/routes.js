import {Router} from 'express';
import {z} from 'zod';
import {filterTopic, MAX_TOPIC_LENGTH} from '../../common/study/filterTopic.js';
import {DAILY_LIMIT, REPORT_REASONS} from '../../common/study/limits.js';
import {HOUR_MS} from '../../common/time.js';
import roles from '../../json/roles.json' with {type: 'json'};
import {requireUser} from '../auth/requireUser.js';
import {requireAccess} from '../billing/requireAccess.js';
import {jsonBody} from '../http/body.js';
import {parse} from '../http/parse.js';
import {limitByUser} from '../http/rateLimit.js';
import {Refusal} from '../http/Refusal.js';
import {createJobs} from './jobs.js';
import {LESSONS} from './lessons.js';
import {insertStudyReport} from './queries.js';
import {reportedText} from './reportedText.js';

// Failed jobs don't count toward the daily limit, so tries have a limit of their own.
const TRIES = {name: 'study', max: 2 * DAILY_LIMIT, windowMs: HOUR_MS};

// Each is a 503, whatever the AI server said. Its 401 would sign her out, and its 403 would open the paywall.
const FAILURES = {
  aiUnavailable: "The AI server couldn't be reached, or refused the request. Try again later.",
  aiTooSlow: 'The AI server took too long. Try again.',
  aiCutOff: "The AI server's reply was cut off. Try again.",
  aiMalformed: "The AI server's reply wasn't a whole quiz or explanation. Try again.",
  interrupted: 'The server restarted before the reply was ready. Try again.',
};

const lessonSchema = z.strictObject({
  kind: z.enum(Object.keys(LESSONS)),
  role: z.enum(roles.map(({id}) => id)),
  topic: z.string(),
});
const reportSchema = z.strictObject({reason: z.enum(REPORT_REASONS), question: z.int().optional()});
const jobParams = z.strictObject({jobId: z.uuid()});

function filtered(text) {
  const {topic, error} = filterTopic(text);
  if (error) {
    throw new Refusal(400, 'badRequest', `topic: Use at most ${MAX_TOPIC_LENGTH} characters`);
  }
  if (topic === '') {
    throw new Refusal(400, 'emptyTopic', 'Nothing is left of the topic without names, numbers and unknown words.');
  }
  return topic;
}

export function studyRoutes(services) {
  const {pool, clock} = services;
  const jobs = createJobs(services);
  const signedIn = requireUser(services);
  const mayAsk = [signedIn, requireAccess(services), limitByUser(services, TRIES)];
  const findJob = ({userId, params}) => jobs.find(userId, parse(jobParams, params).jobId);
  const router = Router();

  router.post('/study', mayAsk, jsonBody(lessonSchema), async ({userId, body}, response) => {
    const jobId = await jobs.start(userId, {...body, topic: filtered(body.topic)});
    response.status(202).json({jobId});
  });

  router.get('/study/:jobId', signedIn, async (request, response) => {
    const {id, kind, topic, result, failure} = await findJob(request);
    if (failure) {
      throw new Refusal(503, failure, FAILURES[failure]);
    }
    response.status(result ? 200 : 202).json({jobId: id, kind, topic, ...result});
  });

  router.post('/study/:jobId/report', signedIn, jsonBody(reportSchema), async (request, response) => {
    const job = await findJob(request);
    const content = reportedText(job.result, request.body.question);
    await insertStudyReport(pool, {...request.body, userId: request.userId, job, content, now: clock.now()});
    response.status(204).end();
  });

  return router;
}
