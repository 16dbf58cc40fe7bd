import {MINUTE_MS} from '../../common/time.js';
import {createCode, endCode, logEvent, startCode, startTimer, undoLastEntry} from './code.js';
import {codeAlarms} from './codeAlarms.js';
import {loadCard} from './loadCard.js';

const ARREST = startCode(createCode({card: loadCard('adultArrest')}), 0);

function minutesOf(kind, code, now = 0) {
  return codeAlarms([code], now)
    .filter((alarm) => alarm.wording === `codeCards.alarms.${kind}`)
    .map((alarm) => alarm.at / MINUTE_MS);
}

test('a locked phone sounds every 2 minutes for half an hour', () => {
  expect(minutesOf('rhythmCheck', ARREST)).toEqual([2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24, 26, 28, 30]);
});

test('a long code still has its cycles ahead of it', () => {
  expect(minutesOf('rhythmCheck', ARREST, 45 * MINUTE_MS)[0]).toBe(46);
});

test('a shock starts the 2 minutes again', () => {
  expect(minutesOf('rhythmCheck', logEvent(ARREST, 'shock', MINUTE_MS))[0]).toBe(3);
});

test('undoing a shock puts the cycle back', () => {
  expect(minutesOf('rhythmCheck', undoLastEntry(logEvent(ARREST, 'shock', MINUTE_MS)))[0]).toBe(2);
});

test('epinephrine sounds 3 and 5 minutes after it was given', () => {
  expect(minutesOf('doseDue', logEvent(ARREST, 'epinephrine', MINUTE_MS))).toEqual([4, 6]);
});

test('nothing sounds once the pulse is back', () => {
  expect(codeAlarms([logEvent(logEvent(ARREST, 'epinephrine', 0), 'rosc', 0)], 0)).toEqual([]);
});

test('the cycle sounds again in a second arrest', () => {
  expect(minutesOf('rhythmCheck', logEvent(logEvent(ARREST, 'rosc', 0), 'pea', 9 * MINUTE_MS))[0]).toBe(11);
});

test('nothing sounds once the code has ended', () => {
  expect(codeAlarms([endCode(ARREST, 0)], 0)).toEqual([]);
});

test('a step’s timer is the only alarm of a card that isn’t an arrest', () => {
  const card = loadCard('stemi');
  expect(codeAlarms([startTimer(createCode({card}), card.steps[0], 0)], 0)).toMatchObject([{at: 10 * MINUTE_MS}]);
});
