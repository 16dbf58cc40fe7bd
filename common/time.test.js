import {calendarDaysBetween, formatTime, lastTimeOfDay, MINUTE_MS} from './time.js';

const at = (time) => new Date(time).getTime();

test('times are 24-hour', () => {
  expect(formatTime(at('2027-01-07T19:05'))).toBe('19:05');
});

test('at 00:10, 23:55 was fifteen minutes ago', () => {
  const now = at('2027-01-08T00:10');
  expect(lastTimeOfDay({hour: 23, minute: 55}, now)).toBe(now - 15 * MINUTE_MS);
});

test('the current minute is today', () => {
  expect(lastTimeOfDay({hour: 9, minute: 10}, at('2027-01-07T09:10:30'))).toBe(at('2027-01-07T09:10'));
});

test('crossing midnight is a day, however few minutes it takes', () => {
  expect(calendarDaysBetween(at('2027-01-07T23:55'), at('2027-01-08T00:10'))).toBe(1);
});
