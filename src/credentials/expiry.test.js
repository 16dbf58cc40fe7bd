import {testCertification} from '../../test/credentials.js';
import {at, inEachTimeZone} from '../../test/timeZones.js';
import {credentialAlarms, dateOf, expiryStatus} from './expiry.js';

const BLS = testCertification({expiresOn: '2027-04-10'});

inEachTimeZone(() => {
  test.each([
    ['2027-01-09', 91, null],
    ['2027-01-10', 90, 90],
    ['2027-03-10', 31, 90],
    ['2027-03-11', 30, 30],
    ['2027-04-03', 7, 7],
    ['2027-04-10', 0, 7],
    ['2027-04-11', -1, 7],
  ])('all day on %s, 10 April is %i days away, in the window %s', (date, daysLeft, alertDays) => {
    const statuses = ['00:00', '23:59'].map((time) => expiryStatus(BLS, dateOf(at(time, date))));
    expect(statuses).toEqual([
      {daysLeft, alertDays},
      {daysLeft, alertDays},
    ]);
  });

  test('alerts ring at 09:00, on either side of a clock change', () => {
    const times = credentialAlarms([BLS]).map((alarm) => alarm.at);
    expect(times).toEqual(['2027-04-03', '2027-03-11', '2027-01-10'].map((date) => at('09:00', date)));
  });
});
