import fc from 'fast-check';
import {DAY_MS, formatTime, HOUR_MS, MINUTE_MS} from '../../common/time.js';
import {at, inEachTimeZone} from '../../test/timeZones.js';
import {formatMinuteOfDay} from './orderSummary.js';
import {comingDueTimes, dueTimeAfter, likelyDueTime, likelyGivenTime} from './schedule.js';

function minutesOf(...timesOfDay) {
  return timesOfDay.map((time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
}

inEachTimeZone(({springForward, fallBack, shiftHours}) => {
  test('the clocks change on the nights that these tests use', () => {
    const hours = [springForward, fallBack].map((date) => (at('06:00', date) - at('00:00', date)) / HOUR_MS);
    expect(hours).toEqual([6 - shiftHours, 6 + shiftHours]);
  });

  test.each([
    ['23:10', '02:00', 170],
    ['09:10', '09:00', -10],
    ['00:10', '23:55', -15],
    ['19:00', '07:30', 750],
  ])('at %s, a dose for %s is due in %i minutes', (now, due, minutes) => {
    expect(likelyDueTime(minutesOf(due), at(now)) - at(now)).toBe(minutes * MINUTE_MS);
  });

  test('set times start with the coming one, when that is the nearer', () => {
    expect(likelyDueTime(minutesOf('09:00', '21:00'), at('19:30'))).toBe(at('21:00'));
  });

  test('at 00:10, given at 23:55 is fifteen minutes ago', () => {
    expect(likelyGivenTime(minutesOf('23:55'), at('00:10'))).toBe(at('23:55', '2027-01-06'));
  });

  test('a given time just ahead of the clock is not read as yesterday', () => {
    expect(likelyGivenTime(minutesOf('10:30'), at('10:00'))).toBe(at('10:30'));
  });

  test('five minutes ago is five minutes ago all through the night that the clocks go back', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 300}), (minutes) => {
        const givenAt = at('00:00', fallBack) + minutes * MINUTE_MS;
        expect(likelyGivenTime(minutesOf(formatTime(givenAt)), givenAt + 5 * MINUTE_MS)).toBe(givenAt);
      }),
    );
  });

  test.each([springForward, fallBack])('a daily 09:00 dose is still 09:00 on %s', (date) => {
    const dayBefore = at('00:00', date) - 15 * HOUR_MS;
    expect(dueTimeAfter(dayBefore, {times: minutesOf('09:00')})).toBe(at('09:00', date));
  });

  test.each([springForward, fallBack])('a daily dose at any time comes once on %s, then keeps its time', (date) => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 299}), (minuteOfDay) => {
        const dueAt = at('00:00', date) - DAY_MS + minuteOfDay * MINUTE_MS;
        const [, dayAfter] = comingDueTimes({dueAt, repeat: {times: [minuteOfDay]}}, dueAt, 2);
        expect([Math.round((dayAfter - dueAt) / DAY_MS), formatTime(dayAfter)]).toEqual([
          2,
          formatMinuteOfDay(minuteOfDay),
        ]);
      }),
    );
  });
});
