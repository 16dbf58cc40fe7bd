import {screen} from '@testing-library/react-native';
import {openApp} from '../app.js';
import {testCertification} from '../credentials.js';
import {createPhone} from '../phone.js';
import {createClock} from '../standIns/clock.js';

test('acceptance 8: a BLS card that expires in 30 days has its 30-day alert shown and scheduled', async () => {
  const phone = createPhone({clock: createClock('2027-01-07T07:00')});
  await openApp({phone, paid: false, certifications: [testCertification({kind: 'BLS', expiresOn: '2027-02-06'})]});

  expect(screen.getByText('BLS: 30-day alert')).toBeOnTheScreen();
  expect(phone.notifications.pending().map(({title}) => title)).toEqual([
    'Your BLS expires in 30 days',
    'Your BLS expires in 7 days',
  ]);
});
