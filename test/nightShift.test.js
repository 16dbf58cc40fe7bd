import {act, screen} from '@testing-library/react-native';
import {formatTime, MINUTE_MS} from '../common/time.js';
import {launch, openApp, relaunch, tap} from './app.js';
import {testDose, testPrn} from './doses.js';
import {testSlot} from './patients.js';
import {createPhone} from './phone.js';
import {createClock} from './standIns/clock.js';
import {at, inEachTimeZone} from './timeZones.js';

function takeReport() {
  return openApp({
    phone: createPhone({clock: createClock('2027-01-07T19:00')}),
    slots: [...'ABCDE'].map((letter) => testSlot({letter})),
    doses: [
      testDose({slotId: 'slot-A', drugName: 'cefepime', dueAt: at('20:00'), repeat: {everyMin: 240}}),
      testDose({slotId: 'slot-B', drugName: 'heparin', dueAt: at('22:00'), repeat: {times: [360, 840, 1320]}}),
      testDose({slotId: 'slot-C', drugName: 'insulin', dueAt: at('22:00')}),
      testPrn({slotId: 'slot-D', drugName: 'morphine', reassessMin: 30}),
      testDose({slotId: 'slot-E', drugName: 'vancomycin', dueAt: at('02:00', '2027-01-08')}),
    ],
  });
}

inEachTimeZone(() => {
  test('through a 12-hour night with five patients and two restarts, each alarm rings exactly once', async () => {
    const phone = await takeReport();
    const {clock, notifications} = phone;

    async function answerAlarm(...taps) {
      await act(async () => notifications.tap(notifications.rung().at(-1)));
      await tap(...taps);
    }

    const night = {
      '20:05': () => answerAlarm('Mark given: cefepime'),
      '21:15': () => tap('All doses', 'Mark given: morphine'),
      '21:30': () => relaunch(phone),
      '21:50': () => answerAlarm('Done reassessing'),
      '22:00': () => answerAlarm('Mark given: heparin', 'Snooze insulin'),
      '22:12': () => answerAlarm('Mark given: insulin'),
      '23:00': () => screen.unmount(),
      '02:00': () => launch(phone),
      '02:01': () => answerAlarm('Mark given: vancomycin'),
      '04:10': () => answerAlarm('Mark given: cefepime', 'Clear'),
      '06:00': () => answerAlarm('Mark given: heparin'),
    };
    while (clock.now() < at('07:00', '2027-01-08')) {
      clock.advance(MINUTE_MS);
      await night[formatTime(clock.now())]?.();
    }

    expect(notifications.rung().map((alarm) => `${formatTime(alarm.at)} ${alarm.title}`)).toEqual([
      '20:00 A dose is due',
      '21:45 Time to reassess',
      '22:00 Several timers are due',
      '22:10 Your snooze has ended',
      '00:00 A dose is due',
      '01:15 A PRN is available again',
      '02:00 A dose is due',
      '04:00 A dose is due',
      '06:00 A dose is due',
    ]);
  });
});
