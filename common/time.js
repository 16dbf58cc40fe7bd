import dayjs from 'dayjs';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Doses and labs are timed to the minute, as they are charted. */
export function startOfMinute(time) {
  return time - (time % MINUTE_MS);
}

export function formatTime(time) {
  return dayjs(time).format('HH:mm');
}

/** Takes a time or a 'YYYY-MM-DD' date. */
export function formatDate(date) {
  return dayjs(date).format('MMM D, YYYY');
}

/** Counts midnights, not 24-hour spans: 23:55 is a day before 00:10. */
export function calendarDaysBetween(from, to) {
  return dayjs(to).startOf('day').diff(dayjs(from).startOf('day'), 'day');
}

/** The last time that the wall clock read `hour`:`minute`. At 00:10, 23:55 was yesterday. */
export function lastTimeOfDay({hour, minute}, now) {
  const onDay = (day) => day.hour(hour).minute(minute).startOf('minute').valueOf();
  const today = onDay(dayjs(now));
  return today <= now ? today : onDay(dayjs(now).subtract(1, 'day'));
}
