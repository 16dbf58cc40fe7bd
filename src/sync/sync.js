import {createStore} from 'zustand';
import {isUnsent} from '../storage/marks.js';
import {createExchange} from './exchange.js';

const AT_REST = {isRunning: false, error: null, refusedCount: 0};

function linkThrough(api, signal) {
  return {
    get: (cursor) => api.get('/sync', {cursor}, {signal}),
    put: (changes) => api.put('/sync', {changes}, {signal}),
  };
}

/** Runs syncs one at a time, and keeps how the last one went in `status`. */
export function createSync({stores: allStores, session, clock}) {
  const stores = Object.values(allStores).filter((store) => store.synced);
  const exchange = createExchange({stores, progressStore: allStores.sync, clock});
  const status = createStore(() => AT_REST);
  let stopping = new AbortController();
  let lastRun = Promise.resolve();
  let isOneWaiting = false;

  async function exchangeIfHers(link, userId) {
    // If the note of whose shelf is hers is damaged, another account's is in use. Signing in again sorts that out.
    const owner = allStores.sync.owner();
    if (owner && owner !== session.getEmail()) {
      await session.expire(await session.getToken());
      return {error: 'api.signedOut'};
    }
    return exchange(link, userId);
  }

  async function runNow(api, signal) {
    isOneWaiting = false;
    const userId = session.getUserId();
    if (userId && !signal.aborted) {
      status.setState({isRunning: true});
      const outcome = await exchangeIfHers(linkThrough(api, signal), userId).catch(({reason = 'api.failed'}) => ({
        error: reason,
      }));
      status.setState(signal.aborted ? AT_REST : {...AT_REST, ...outcome});
    }
    return status.getState();
  }

  return {
    status,
    countUnsent: () => stores.flatMap((store) => store.allEntries().filter(isUnsent)).length,

    /** Returns a function that stops listening. */
    onRecordsChanged(listener) {
      const stops = stores.map((store) => store.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },

    /** Resolves to the status after a sync that started no earlier than this call. */
    run(api) {
      const {signal} = stopping;
      if (!isOneWaiting) {
        isOneWaiting = true;
        lastRun = lastRun.then(() => runNow(api, signal));
      }
      return lastRun;
    },

    /** Resolves once nothing more will be sent or saved. */
    async stop() {
      stopping.abort();
      stopping = new AbortController();
      isOneWaiting = false;
      status.setState(AT_REST);
      await lastRun;
    },
  };
}
