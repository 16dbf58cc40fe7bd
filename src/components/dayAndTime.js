import dayjs from 'dayjs';
import {calendarDaysBetween, formatTime} from '../../common/time.js';

const NEAR_DAYS = {'-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow'};

/** "Today 04:30". A night shift crosses midnight, so a bare time isn't enough. */
export function dayAndTime(time, now, t) {
  const key = NEAR_DAYS[calendarDaysBetween(now, time)] ?? 'time.onDay';
  return t(key, {time: formatTime(time), day: dayjs(time).format('MMM D')});
}
