import {finished} from 'node:stream';
import {MINUTE_MS, SECOND_MS} from '../../common/time.js';
import {Refusal} from '../http/Refusal.js';
import {deleteExpiredJobs, finishJob, insertJob, selectJob} from './queries.js';
import {createReader, LONGEST_READ_MS} from './reader.js';

// Long enough for the app to poll again after replies that were lost.
export const KEPT_MS = MINUTE_MS;
export const MOST_PICTURES_HELD = 6;
const SWEEP_MS = 15 * SECOND_MS;
const READER_FAILED = {status: 503, error: 'readerFailed', message: "The picture couldn't be read. Try again."};

/** A picture stays in the memory of the server that took it. Any copy of the server can give its result. */
export function createJobs({pool, clock, logger, background, readRhythm = createReader()}) {
  const uploading = new Set();
  const reading = new Set();

  background.every('sweep rhythm jobs', SWEEP_MS, () => deleteExpiredJobs(pool, clock.now()));

  /** Goes before the body is read, so that a crowd of uploads can't fill the memory. */
  function requireRoom(request, response, next) {
    if (uploading.size + reading.size >= MOST_PICTURES_HELD) {
      throw new Refusal(503, 'readerBusy', 'The server is busy with other pictures. Try again in a moment.');
    }
    uploading.add(request);
    finished(response, () => uploading.delete(request));
    next();
  }

  async function run(id, bytes) {
    const outcome = await readRhythm(bytes).catch((error) => {
      logger.error({error}, 'rhythm job failed');
      return READER_FAILED;
    });
    reading.delete(id);
    await finishJob(pool, id, outcome, clock.now() + KEPT_MS);
  }

  async function start(userId, bytes) {
    const id = await insertJob(pool, userId, clock.now() + MOST_PICTURES_HELD * LONGEST_READ_MS);
    reading.add(id);
    background.run('rhythm job', () => run(id, bytes));
    return id;
  }

  /** The job's result, or undefined while it runs. */
  async function resultOf(userId, id) {
    const job = await selectJob(pool, userId, id, clock.now());
    if (!job) {
      throw new Refusal(404, 'noSuchJob', 'You have no such reading. Each is kept for a minute.');
    }
    const {result, status = 400, error, message} = job.outcome ?? {};
    if (error) {
      throw new Refusal(status, error, message);
    }
    return result;
  }

  return {requireRoom, start, resultOf};
}
