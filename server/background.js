import {setMaxListeners} from 'node:events';
import {setInterval} from 'node:timers/promises';

/** Work that outlives a request. A failure is logged, and stopping the server waits for what is under way. */
export function createBackground(logger) {
  const stopping = new AbortController();
  const {signal} = stopping;
  const underWay = new Set();
  setMaxListeners(0, signal);

  function run(name, work) {
    const task = Promise.resolve(signal)
      .then(work)
      .catch((error) => {
        if (!(signal.aborted && error?.name === 'AbortError')) {
          logger.error({error, task: name}, 'background task failed');
        }
      })
      .finally(() => underWay.delete(task));
    underWay.add(task);
    return task;
  }

  function every(name, intervalMs, work) {
    run(name, async () => {
      for await (const nextWork of setInterval(intervalMs, work, {signal})) {
        await run(name, nextWork);
      }
    });
  }

  async function stop() {
    stopping.abort();
    while (underWay.size > 0) {
      await Promise.all(underWay);
    }
  }

  return {run, every, stop};
}
