import {execFile} from 'node:child_process';
import {pipeline} from 'node:stream/promises';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {SECOND_MS} from '../../common/time.js';

export const LONGEST_READ_MS = 30 * SECOND_MS;

const WORKER = fileURLToPath(new URL('./worker.js', import.meta.url));
// The worker decodes users' files, so it is given none of the server's settings.
const WORKER_OPTIONS = {env: {}, timeout: LONGEST_READ_MS, maxBuffer: 5_000_000};

// A process, not a thread: glibc keeps what a thread has freed, so the server would stay at its largest for good.
async function readInWorker(bytes) {
  const running = promisify(execFile)(process.execPath, [WORKER], WORKER_OPTIONS);
  const [{stdout}] = await Promise.all([running, pipeline([bytes], running.child.stdin)]);
  return JSON.parse(stdout);
}

/** Gives `read(bytes)`, which reads pictures one at a time, each in a worker that ends with it. */
export function createReader() {
  let lastTurn = Promise.resolve();
  return function read(bytes) {
    const outcome = lastTurn.then(() => readInWorker(bytes));
    lastTurn = Promise.allSettled([outcome]);
    return outcome;
  };
}
