import {SECOND_MS} from '../../common/time.js';
import {alarmSources, storesBehindAlarms} from './alarmSources.js';
import {createAlarmMatcher} from './matchAlarms.js';
import {planAlarms} from './planAlarms.js';

/** How long the open app rings for an alarm. */
export const RING_MS = 2 * SECOND_MS;

/** Keeps the phone's alarms in step with the stores until `stop`, and reports how each round went to `onStatus`. */
export function keepAlarms({stores, services, t, onStatus}) {
  const {notifications, clock} = services;
  const matchAlarms = createAlarmMatcher(services, t);
  const watched = storesBehindAlarms(stores);
  let lastRound = Promise.resolve();
  let isRoundWaiting = false;
  let hasAsked = false;
  let toRing = [];

  // She is asked when the reason is plain, and never in the middle of a code.
  function askIfNeeded(alarms, permission) {
    if (permission === 'off' && !hasAsked && alarms.length > 0 && alarms.every(({kind}) => kind !== 'code')) {
      hasAsked = true;
      notifications.requestPermission().then(refresh, refresh);
    }
  }

  // An edit just as an alarm comes due plans it away, so it is held over until it has rung.
  function tellOpenApp(alarms, now) {
    toRing = [...toRing.filter(({at}) => at <= now && now < at + RING_MS), ...alarms];
    onStatus({alarms: toRing});
  }

  async function runRound() {
    isRoundWaiting = false;
    if (watched.some((store) => store.getState().status === 'loading')) {
      return;
    }
    const now = clock.now();
    const {knownKinds, ...sources} = alarmSources(stores);
    const {alarms, setUntil} = planAlarms(sources, now);
    tellOpenApp(alarms, now);
    const permission = await notifications.readPermission();
    const isMatched = await matchAlarms(alarms, {knownKinds, permission});
    onStatus({
      permission,
      setUntil,
      isInUse: alarms.length > 0 || sources.doses.length > 0,
      hasFailed: !isMatched,
      areDosesDamaged: [stores.doses, stores.slots].some((store) => store.getState().damagedCount > 0),
      areDosesUnread: !knownKinds.includes('dose'),
    });
    askIfNeeded(alarms, permission);
  }

  // One round at a time. A burst of edits shares the round that is waiting.
  function refresh() {
    if (!isRoundWaiting) {
      isRoundWaiting = true;
      lastRound = lastRound.then(runRound).catch(() => onStatus({hasFailed: true}));
    }
    return lastRound;
  }

  const unsubscribes = watched.map((store) => store.subscribe(refresh));
  refresh();
  return {refresh, stop: () => unsubscribes.forEach((unsubscribe) => unsubscribe())};
}
