import {MINUTE_MS, SECOND_MS} from '../../common/time.js';

// Long enough for a burst of edits to go together, and for launch to finish first.
const SETTLE_MS = SECOND_MS;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

/** Syncs soon after an edit or a connection, retries a failure ever more slowly, and otherwise checks now and then. */
export function startSchedule({sync, api, network}) {
  let timer = null;
  let failures = 0;
  let isStopped = false;

  function runIn(ms) {
    clearTimeout(timer);
    timer = isStopped ? null : setTimeout(run, ms);
  }

  async function run() {
    timer = null;
    const {error} = await sync.run(api);
    failures = error ? failures + 1 : 0;
    if (timer === null) {
      runIn(error ? Math.min(SETTLE_MS * 2 ** failures, LONGEST_WAIT_MS) : LONGEST_WAIT_MS);
    }
  }

  const runSoon = () => runIn(SETTLE_MS);
  const stopHearingNetwork = network.onConnected(runSoon);
  const stopHearingEdits = sync.onRecordsChanged(() => sync.countUnsent() > 0 && runSoon());
  runSoon();

  function stop() {
    isStopped = true;
    clearTimeout(timer);
    stopHearingNetwork();
    stopHearingEdits();
    sync.stop();
  }

  return {runSoon, stop};
}
