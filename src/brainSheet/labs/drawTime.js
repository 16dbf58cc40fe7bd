import dayjs from 'dayjs';
import {startOfMinute} from '../../../common/time.js';

export const DRAWN_NOW = {timeOfDay: null, daysAgo: 0};

/** When a lab was drawn, as `{takenAt}`, with an `error` too if that is still to come. */
export function drawTime({timeOfDay, daysAgo}, now) {
  // To the minute, so that seconds she can't see never decide which result is the newer.
  const thisMinute = dayjs(startOfMinute(now));
  // Subtracting even no days would move the hour that repeats when the clocks go back.
  const day = daysAgo === 0 ? thisMinute : thisMinute.subtract(daysAgo, 'day');
  const takenAt = (timeOfDay ? day.hour(timeOfDay.hour).minute(timeOfDay.minute) : day).valueOf();
  return takenAt > now ? {takenAt, error: 'labs.time.future'} : {takenAt};
}
