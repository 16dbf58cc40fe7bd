import {ERROR_CODES, MAX_EVENTS, SCREENS} from '../../common/telemetryLists.js';

function allowed({event, tier, screen, errorCode}) {
  return {
    event,
    tier,
    screen: SCREENS.find((name) => name === screen),
    errorCode: errorCode && (ERROR_CODES.find((code) => code === errorCode) ?? 'other'),
  };
}

/** One call's worth of events, with only listed keys and values. When there are too many, crashes are kept. */
export function allowedEvents(events) {
  const crashes = events.filter(({event}) => event === 'crashed');
  const kept = events.length > MAX_EVENTS ? [...new Set([...crashes, ...events])] : events;
  return kept.slice(0, MAX_EVENTS).map(allowed);
}
