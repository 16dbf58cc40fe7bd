import {useCallback, useEffect, useRef} from 'react';
import {useApi} from './useApi.js';

const FIRST_PAUSE_MS = 100;
const LONGEST_PAUSE_MS = 1000;
const MOST_POLLS = 180;
// An elevator or a stairwell shouldn't cost her a job that is nearly done.
const MOST_MISSED_POLLS = 3;

function pause(poll) {
  return new Promise((resolve) => setTimeout(resolve, Math.min(FIRST_PAUSE_MS * 2 ** poll, LONGEST_PAUSE_MS)));
}

async function waitForJob(api, path, signal) {
  let missed = 0;
  for (let poll = 0; poll < MOST_POLLS && !signal.aborted; poll++) {
    await pause(poll);
    const result = await api.get(path, undefined, {signal});
    missed = result.error === 'api.offline' ? missed + 1 : 0;
    if (missed === 0 ? result.status !== 202 : missed === MOST_MISSED_POLLS) {
      return result;
    }
  }
  return {error: 'api.tooSlow'};
}

/**
 * For work that outlasts one call. `run` POSTs to `path`, and on a 202 {jobId} polls `path/jobId` until it is done.
 * It resolves as a call does, or to {isCancelled: true} after `cancel`, another `run`, or the screen closing.
 */
export function useJob() {
  const api = useApi();
  const running = useRef(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(
    async (path, body, options) => {
      cancel();
      running.current = new AbortController();
      const {signal} = running.current;
      const started = await api.post(path, body, {...options, signal});
      const result = started.status === 202 ? await waitForJob(api, `${path}/${started.data.jobId}`, signal) : started;
      return signal.aborted ? {isCancelled: true} : result;
    },
    [api, cancel],
  );

  return {run, cancel};
}
