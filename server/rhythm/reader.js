import {Piscina} from 'piscina';
import {MINUTE_MS, SECOND_MS} from '../../common/time.js';

const IDLE_MS = 10 * SECOND_MS;
export const LONGEST_READ_MS = MINUTE_MS;

/** Reads pictures one at a time in a worker thread, which starts when needed and ends when idle. */
export function createReader() {
  const workers = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    name: 'readPicture',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
  return {
    read: (bytes) => workers.run(bytes, {signal: AbortSignal.timeout(LONGEST_READ_MS)}),
    close: () => workers.close(),
  };
}
