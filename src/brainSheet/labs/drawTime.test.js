import {MINUTE_MS} from '../../../common/time.js';
import {inEachTimeZone} from '../../../test/timeZones.js';
import {DRAWN_NOW, drawTime} from './drawTime.js';

function at(time) {
  return new Date(time).getTime();
}

test('with no time chosen, a lab was drawn this minute', () => {
  expect(drawTime(DRAWN_NOW, at('2027-01-07T14:00:30'))).toEqual({takenAt: at('2027-01-07T14:00')});
});

inEachTimeZone(() => {
  test('now is still now in the hour that repeats when the clocks go back', () => {
    const secondHalfPastOne = at('2027-11-07T01:30-05:00');
    expect(drawTime(DRAWN_NOW, secondHalfPastOne)).toEqual({takenAt: secondHalfPastOne});
  });
});

test('a time later today is refused', () => {
  const drawn = {timeOfDay: {hour: 14, minute: 1}, daysAgo: 0};
  expect(drawTime(drawn, at('2027-01-07T14:00')).error).toBe('labs.time.future');
});

test("at 00:10, yesterday's 23:55 is fifteen minutes ago", () => {
  const now = at('2027-01-07T00:10');
  expect(drawTime({timeOfDay: {hour: 23, minute: 55}, daysAgo: 1}, now)).toEqual({takenAt: now - 15 * MINUTE_MS});
});
