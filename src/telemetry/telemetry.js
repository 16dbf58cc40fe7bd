import {hasAccess} from '../../common/entitlement.js';
import {PRIVATE_SCREENS} from '../../common/telemetryLists.js';
import {ENTITLEMENT_ID} from '../billing/subscription.js';
import {allowedEvents} from './allowlist.js';

export const TELEMETRY_ID = 'telemetry';
const EVENTS_PER_FLUSH = 25;

/**
 * Usage and crash events, held in memory until a flush saves and sends them.
 * They go without her token, and not at all once she has opted out.
 */
export function createTelemetry({api, stores: {thisPhone, entitlement}, clock}) {
  let held = [];
  let screenInFront;
  let lastCounted;
  let lastFlush = Promise.resolve();

  const saved = () => ({isOn: true, events: [], ...thisPhone.get(TELEMETRY_ID)});

  function changeSaved(change) {
    return thisPhone.saveQuietly(TELEMETRY_ID, () => {
      const {isOn, events} = saved();
      return {isOn, events: isOn ? change(events) : []};
    });
  }

  async function save() {
    const events = held;
    held = [];
    if (events.length > 0) {
      await changeSaved((earlier) => allowedEvents([...earlier, ...events]));
    }
  }

  async function send() {
    const {events} = saved();
    // A refusal would only be repeated, so events are kept for nothing but a server that wasn't reached.
    if (events.length > 0 && (await api.post('/telemetry', {events}, {token: null})).status) {
      await changeSaved((waiting) => waiting.slice(events.length));
    }
  }

  /** Resolves once the events are on the disk, where they outlive a crash. Sending carries on. */
  async function flush() {
    await save();
    lastFlush = lastFlush.then(send);
  }

  function track(event) {
    if (saved().isOn) {
      const current = entitlement.get(ENTITLEMENT_ID);
      held.push({...event, tier: hasAccess(current, clock.now()) ? current.tier : 'free'});
    }
  }

  return {
    flush,
    appOpened: () => track({event: 'appOpened'}),

    screenViewed(screen) {
      screenInFront = screen;
      // Coming back from a private screen isn't counted either, or the repeat would give it away.
      if (screen !== lastCounted && !PRIVATE_SCREENS.includes(screen)) {
        lastCounted = screen;
        track({event: 'screenViewed', screen});
      }
      if (held.length >= EVENTS_PER_FLUSH) {
        flush();
      }
    },

    async crashed(error, screen = screenInFront) {
      if (!PRIVATE_SCREENS.includes(screen)) {
        track({event: 'crashed', screen, errorCode: error?.name ?? 'other'});
        await flush();
      }
    },
  };
}
