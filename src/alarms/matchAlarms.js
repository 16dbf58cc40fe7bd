import {HOUR_MS} from '../../common/time.js';
import {readId} from './planAlarms.js';

// Android may hold an inexact alarm well past its time. Cancelling it then would turn late into never.
const MAY_RING_LATE_MS = 2 * HOUR_MS;

/** A planned alarm in words, as the notifications service takes it. */
export function toNotification({wording, values, isLast, ...alarm}, t) {
  const isUrgent = alarm.kind !== 'credential';
  return {
    ...alarm,
    isUrgent,
    title: t(`${wording}.title`, values),
    // With the app closed, only the last alarm itself can tell her that no more are set.
    body: isLast ? t('alarms.last') : t(`${wording}.body`, values),
    channelName: isUrgent ? t('alarms.channels.urgent') : t('alarms.channels.routine'),
  };
}

/**
 * Returns `matchAlarms`, which makes the phone's alarms match a plan, touching only those that differ.
 * It resolves to whether the phone took every change.
 */
export function createAlarmMatcher({notifications, clock}, t) {
  // Empty at launch, so all are set again: after a force-stop, Android still lists alarms that it has dropped.
  const setAs = new Map();

  function mayCancel(id, knownKinds) {
    const {kind, at} = readId(id);
    const lateMs = clock.now() - at;
    return knownKinds.includes(kind) && (lateMs < 0 || lateMs > MAY_RING_LATE_MS);
  }

  async function set(alarm, version) {
    try {
      await notifications.set(toNotification(alarm, t));
      setAs.set(alarm.id, version);
      return true;
    } catch {
      return false;
    }
  }

  return async function matchAlarms(alarms, {knownKinds, permission}) {
    const pendingIds = await notifications.pendingIds();
    const wantedIds = new Set(alarms.map(({id}) => id));
    const unwantedIds = pendingIds.filter((id) => !wantedIds.has(id) && mayCancel(id, knownKinds));
    const cancels = await Promise.allSettled(unwantedIds.map((id) => notifications.cancel(id)));

    // The permission decides whether Android sets an exact alarm, and iOS keeps wall-clock times with no zone.
    const conditions = [permission, new Date(clock.now()).getTimezoneOffset()];
    const sets = await Promise.all(
      alarms.map((alarm) => {
        const version = JSON.stringify([alarm, conditions]);
        return (pendingIds.includes(alarm.id) && setAs.get(alarm.id) === version) || set(alarm, version);
      }),
    );
    return sets.every(Boolean) && cancels.every(({status}) => status === 'fulfilled');
  };
}
