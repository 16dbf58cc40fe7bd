import {screen} from '@testing-library/react-native';
import {openApp, setAppState, tap} from '../app.js';
import {testPrn} from '../doses.js';
import {testSlot} from '../patients.js';
import {at} from '../timeZones.js';

test('acceptance 7: a PRN every 240 min, given at 10:00, has 2 h left at 12:00 and is blocked', async () => {
  const {clock} = await openApp({paid: false, slots: [testSlot()], doses: [testPrn({prnIntervalMin: 240})]});
  clock.set(at('10:00'));
  await tap('Med Timer', 'Mark given');

  clock.set(at('12:00'));
  await setAppState('active');
  expect(screen.getByText('Cooldown')).toBeOnTheScreen();
  expect(screen.getByText('2 h left')).toBeOnTheScreen();

  await tap('Mark given');
  expect(screen.getByText('Too soon to give')).toBeOnTheScreen();
  await tap('OK');
  expect(screen.getByText('Last given: Today 10:00')).toBeOnTheScreen();
});
