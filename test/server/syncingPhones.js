import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {createClient} from './client.js';
import {ceChange} from './syncChanges.js';

const PHONES_EACH = 3;
const CALLS_EACH = 15;
const RETRY_MS = 50;
const MOST_TRIES = 1200;

/**
 * Each nurse's phones save records and fetch, as fast as they can. A call that fails is repeated on the next copy.
 * `accounts` gives, for each nurse, every record that was `acknowledged`, and all that each phone `fetched`.
 */
export function startSyncing(nurses, copies) {
  const events = new EventEmitter();

  async function callUntilAnswered(phone, send) {
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const {url} = copies[phone.turn++ % copies.length];
      const reply = await send(createClient(url, phone.token)).catch(() => null);
      if (reply?.status === 200) {
        return reply.body;
      }
      if (reply && reply.status !== 503) {
        throw new Error(`A phone got ${reply.status} ${reply.body.error}`);
      }
      events.emit('failure');
      await sleep(RETRY_MS);
    }
    throw new Error('The server never recovered');
  }

  async function runPhone({token}, number) {
    const phone = {token, turn: number, acknowledged: [], fetched: []};
    let cursor = 0;

    async function fetchNews() {
      const page = await callUntilAnswered(phone, (api) => api.get(`/sync?cursor=${cursor}`));
      phone.fetched.push(...page.records);
      cursor = page.cursor;
    }

    for (let call = 1; call <= CALLS_EACH; call++) {
      const changes = [ceChange(`${number}-${call}-a`), ceChange(`${number}-${call}-b`)];
      const {records} = await callUntilAnswered(phone, (api) => api.put('/sync', {changes}));
      phone.acknowledged.push(...records);
      events.emit(`call ${call}`);
      await fetchNews();
    }
    return {...phone, fetchNews};
  }

  async function runAccount(nurse) {
    const phones = await Promise.all(Array.from({length: PHONES_EACH}, (_, number) => runPhone(nurse, number)));
    await Promise.all(phones.map((phone) => phone.fetchNews()));
    return {
      acknowledged: phones.flatMap((phone) => phone.acknowledged).sort((a, b) => a.revision - b.revision),
      fetched: phones.map((phone) => phone.fetched),
    };
  }

  return {
    underWay: once(events, 'call 3'),
    firstFailure: once(events, 'failure'),
    accounts: Promise.all(nurses.map(runAccount)),
  };
}
