import fc from 'fast-check';
import {HOUR_MS, MINUTE_MS} from '../../common/time.js';
import {testDose, testPrn} from '../../test/doses.js';
import {at, inEachTimeZone} from '../../test/timeZones.js';
import {give, isEarly, refusalToGive, skip, snooze, takeBackLast} from './doseEdits.js';
import {doseState, missedTimes, mostUrgentFirst, openReassessments, snoozeEndsAt} from './doses.js';
import {openDueTimes} from './schedule.js';

function every4Hours() {
  return testDose({dueAt: at('09:00'), repeat: {everyMin: 240}});
}

inEachTimeZone(({springForward, fallBack}) => {
  test.each([
    ['10:59', 'pending'],
    ['11:00', 'due'],
    ['11:29', 'due'],
    ['11:30', 'overdue'],
  ])('at %s an 11:00 dose is %s', (now, state) => {
    expect(doseState(testDose(), at(now))).toBe(state);
  });

  test.each([springForward, fallBack])('a PRN given at 00:30 on %s is available after 4 real hours', (date) => {
    const dose = give(testPrn(), at('00:30', date));
    const freeAt = at('00:30', date) + 4 * HOUR_MS;
    expect([doseState(dose, freeAt - 1), doseState(dose, freeAt)]).toEqual(['cooldown', 'pending']);
  });
});

test('no run of entries, backdated or not, logs a PRN twice within its interval', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({min: 0, max: 1400})), (minutes) => {
      const dose = minutes
        .map((minute) => at('00:00') + minute * MINUTE_MS)
        .reduce((prn, time) => (refusalToGive(prn, time, at('23:59')) ? prn : give(prn, time)), testPrn());
      const times = dose.administrations.map(({givenAt}) => givenAt).sort((a, b) => a - b);
      expect(times.filter((time, index) => time - times[index - 1] < 4 * HOUR_MS)).toEqual([]);
    }),
  );
});

test('a late dose leaves the schedule where it was', () => {
  expect(give(every4Hours(), at('11:10')).dueAt).toBe(at('13:00'));
});

test('giving a later repeat keeps the one before it as missed', () => {
  const dose = give(every4Hours(), at('12:45'));
  expect([missedTimes(dose), dose.dueAt]).toEqual([[at('09:00')], at('17:00')]);
});

test('every past due time is accounted for exactly once, whatever she does', () => {
  const step = fc.record({action: fc.constantFrom(give, skip, takeBackLast), minute: fc.integer({min: 0, max: 3000})});
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const dose = steps.reduce((before, {action, minute}) => {
        const isPossible = action !== takeBackLast || before.administrations.length > 0;
        return isPossible ? action(before, at('08:00') + minute * MINUTE_MS) : before;
      }, every4Hours());
      const accounted = [...dose.administrations, ...dose.notGiven].map(({dueAt}) => dueAt).sort((a, b) => a - b);
      expect(accounted).toEqual(openDueTimes(every4Hours(), dose.dueAt - 1));
    }),
  );
});

test('just after any dose, the next repeat counts as early', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 1440}), fc.integer({min: 0, max: 2000}), (everyMin, minutesLate) => {
      const now = at('11:00') + minutesLate * MINUTE_MS + 45_000;
      expect(isEarly(give(testDose({repeat: {everyMin}}), now), now)).toBe(true);
    }),
  );
});

test('a second dose leaves the first reassessment open', () => {
  const dose = give(give(testPrn({reassessMin: 30}), at('06:00')), at('10:00'));
  expect(openReassessments(dose).map(({reassessAt}) => reassessAt)).toEqual([at('06:30'), at('10:30')]);
});

test('giving a snoozed dose ends the snooze', () => {
  expect(snoozeEndsAt(give(snooze(every4Hours(), at('09:00')), at('09:05')))).toBeNull();
});

test('the list runs from what has waited longest to what is done', () => {
  const doses = [
    testDose({drugName: 'overdue', dueAt: at('08:00')}),
    give(testPrn({drugName: 'reassess', reassessMin: 30}), at('09:00')),
    testDose({drugName: 'pending'}),
    testPrn({drugName: 'available'}),
    give(testPrn({drugName: 'cooldown'}), at('09:00')),
    give(testDose({drugName: 'given', dueAt: at('07:00')}), at('07:00')),
  ];
  expect(mostUrgentFirst(doses.toReversed())).toEqual(doses);
});
