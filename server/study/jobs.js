import {DAILY_LIMIT} from '../../common/study/limits.js';
import {DAY_MS, MINUTE_MS, SECOND_MS} from '../../common/time.js';
import {Refusal} from '../http/Refusal.js';
import {readAiSettings} from './aiSettings.js';
import {askAi} from './askAi.js';
import {deleteJobsBefore, finishJob, insertJobWithinLimit, keepJobsAlive, selectJob} from './queries.js';

const HEARTBEAT_MS = 5 * SECOND_MS;
export const ALIVE_MS = 4 * HEARTBEAT_MS;
const SWEEP_MS = 10 * MINUTE_MS;
const KEPT_MS = 2 * DAY_MS;

/** A job runs on the copy of the server that took it. Any copy can say how it is going. */
export function createJobs({settings, pool, clock, logger, background}) {
  const runningHere = new Set();

  background.every('keep study jobs alive', HEARTBEAT_MS, async () => {
    if (runningHere.size > 0) {
      await keepJobsAlive(pool, [...runningHere], clock.now() + ALIVE_MS);
    }
  });
  background.every('sweep study jobs', SWEEP_MS, () => deleteJobsBefore(pool, clock.now() - KEPT_MS));

  async function run(id, ai, lesson, stopSignal) {
    runningHere.add(id);
    try {
      const {result, failure, cause} = await askAi(ai, lesson, stopSignal);
      if (failure) {
        logger.warn({failure, cause}, 'study job failed');
      }
      await finishJob(pool, id, {result, failure});
    } finally {
      runningHere.delete(id);
    }
  }

  async function start(userId, lesson) {
    const ai = readAiSettings(settings);
    const now = clock.now();
    const id = await insertJobWithinLimit(pool, {...lesson, userId, now, aliveUntil: now + ALIVE_MS}, DAILY_LIMIT);
    if (!id) {
      throw new Refusal(429, 'dailyLimit', `The limit is ${DAILY_LIMIT} quizzes and explanations in 24 hours.`);
    }
    background.run('study job', (signal) => run(id, ai, lesson, signal));
    return id;
  }

  async function find(userId, id) {
    const job = await selectJob(pool, userId, id);
    if (!job) {
      throw new Refusal(404, 'noSuchJob', 'You have no such quiz or explanation. Each is kept for two days.');
    }
    const isLost = !job.result && !job.failure && job.aliveUntil.getTime() <= clock.now();
    return isLost ? {...job, failure: 'interrupted'} : job;
  }

  return {start, find};
}
