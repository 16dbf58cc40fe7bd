import {codeAlarms} from '../codeCards/codeAlarms.js';
import {credentialAlarms} from '../credentials/expiry.js';
import {doseAlarms} from '../medTimer/doseAlarms.js';

// Android holds 50 alarms and iOS 64. One place is kept for the test alarm, and doses never crowd out credentials.
const MOST_ALARMS = 49;
const MOST_FOR_CREDENTIALS = 12;
const MOST_FOR_CODES = 20;

/** The phone tells us only the ids of its alarms, so an id carries what we need to know to cancel it. */
export function withId(kind, {key, ...alarm}) {
  return {...alarm, kind, id: `${kind}:${alarm.at}:${key}`};
}

export function readId(id) {
  const [kind, at] = id.split(':');
  return {kind, at: Number(at)};
}

function nearest(kind, alarms, {now, room}) {
  const coming = alarms.filter(({at}) => at > now).sort((a, b) => a.at - b.at);
  const kept = coming.slice(0, room).map((alarm) => withId(kind, alarm));
  if (coming.length <= room) {
    return {alarms: kept, setUntil: null};
  }
  const last = {...kept.at(-1), isLast: true};
  return {alarms: [...kept.slice(0, -1), last], setUntil: last.at};
}

/**
 * The `alarms` that should exist, each an {id, kind, at, wording, values?, opens, isLast?}.
 * Where some don't fit, `setUntil` has the time of the last one of that kind that does.
 */
export function planAlarms({codes = [], doses = [], credentials = []}, now) {
  const code = nearest('code', codeAlarms(codes, now), {now, room: MOST_FOR_CODES});
  const credential = nearest('credential', credentialAlarms(credentials), {now, room: MOST_FOR_CREDENTIALS});
  const room = MOST_ALARMS - MOST_FOR_CREDENTIALS - code.alarms.length;
  const dose = nearest('dose', doseAlarms(doses, now, room + 1), {now, room});

  return {
    alarms: [...code.alarms, ...dose.alarms, ...credential.alarms],
    setUntil: {dose: dose.setUntil, credential: credential.setUntil},
  };
}
