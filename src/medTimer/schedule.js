import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../common/time.js';

// A repeat is {everyMin}, which counts real time, or {times}, minutes after midnight that follow the wall clock.

const JUST_PASSED_MS = 6 * HOUR_MS;
const MOST_EARLY_MS = HOUR_MS;

function onDay(time, daysLater, minutesOfDay) {
  const day = new Date(time);
  return minutesOfDay.map((minute) =>
    new Date(day.getFullYear(), day.getMonth(), day.getDate() + daysLater, 0, minute).getTime(),
  );
}

// On the night that the clocks go back, 01:30 comes twice.
function withRepeatedHour(time) {
  return new Date(time).getHours() === new Date(time + HOUR_MS).getHours() ? [time, time + HOUR_MS] : [time];
}

/** The `last` time that the wall clock read any of these, and the `next` time that it will. */
export function timesAround(minutesOfDay, now) {
  const times = [-1, 0, 1].flatMap((daysLater) => onDay(now, daysLater, minutesOfDay)).flatMap(withRepeatedHour);
  return {
    last: Math.max(...times.filter((time) => time <= now)),
    next: Math.min(...times.filter((time) => time > now)),
  };
}

/** At 09:10, 09:00 means ten minutes ago. At 23:10, 02:00 means tonight. */
export function likelyDueTime(minutesOfDay, now) {
  const {last, next} = timesAround(minutesOfDay, now);
  return now - last <= Math.min(JUST_PASSED_MS, next - now) ? last : next;
}

/** The nearer reading. At 10:00, 10:30 is a slip to point out: as yesterday, it would cut a cooldown short. */
export function likelyGivenTime(minutesOfDay, now) {
  const {last, next} = timesAround(minutesOfDay, now);
  return now - last <= next - now ? last : next;
}

/** Null for a dose that doesn't repeat. */
export function dueTimeAfter(dueAt, repeat) {
  if (!repeat) {
    return null;
  }
  if (repeat.everyMin) {
    return dueAt + repeat.everyMin * MINUTE_MS;
  }
  const laterThatDay = onDay(dueAt, 0, repeat.times).filter((time) => time > dueAt);
  return Math.min(...(laterThatDay.length > 0 ? laterThatDay : onDay(dueAt, 1, repeat.times)));
}

/** The due times up to `until` that she has neither given nor skipped, oldest first. */
export function openDueTimes({dueAt, repeat}, until) {
  const times = [];
  for (let time = dueAt; time !== null && time <= until; time = dueTimeAfter(time, repeat)) {
    times.push(time);
  }
  return times;
}

/** The next `count` due times between `now` and `until`, whether or not the earlier ones were given. */
export function comingDueTimes({dueAt, repeat}, now, count, until = Infinity) {
  const times = [];
  for (let time = dueAt; time !== null && time <= until && times.length < count; time = dueTimeAfter(time, repeat)) {
    if (time > now) {
      times.push(time);
    }
  }
  return times;
}

/** How long before its time a dose still counts as on time: an hour, or half the gap between close repeats. */
export function earlyWindowMs(repeat) {
  if (!repeat) {
    return MOST_EARLY_MS;
  }
  const {everyMin, times} = repeat;
  const gapsMin = times?.map((time, index) => (times[index + 1] ?? times[0] + DAY_MS / MINUTE_MS) - time) ?? [everyMin];
  return Math.min(MOST_EARLY_MS, (Math.min(...gapsMin) * MINUTE_MS) / 2);
}
