import {screen} from '@testing-library/react-native';
import {DAY_MS} from '../../common/time.js';
import {findControl, openApp, setAppState, tap} from '../../test/app.js';

const LOCKED = 'This is part of Penlight Pro';

async function openCalculatorsOnTrial() {
  const phone = await openApp({paid: false});
  await tap('Calculators', 'Start free trial', 'Continue', 'Calculators');
  return phone;
}

async function returnAfterDays(phone, days) {
  phone.clock.advance(days * DAY_MS);
  await setAppState('active');
}

test('a tool stays open when the renewal date passes with no signal', async () => {
  const phone = await openCalculatorsOnTrial();
  phone.billing.setConnection('offline');
  await returnAfterDays(phone, 16);
  expect(await findControl('Reverse')).toBeOnTheScreen();
});

test('a renewal is picked up when she returns to the app', async () => {
  const phone = await openCalculatorsOnTrial();
  await returnAfterDays(phone, 60);
  expect(await findControl('Reverse')).toBeOnTheScreen();
});

test('a tool whose subscription has ended leads to the plans', async () => {
  const phone = await openCalculatorsOnTrial();
  await phone.billing.cancelSubscription();
  await returnAfterDays(phone, 14);
  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
  await tap('See plans', 'Subscribe', 'Continue');
  expect(await findControl('Reverse')).toBeOnTheScreen();
});

test('a subscriber who was offline for a week is not asked to pay again', async () => {
  const phone = await openCalculatorsOnTrial();
  phone.billing.setConnection('offline');
  await returnAfterDays(phone, 21);
  await tap('See plans');
  phone.billing.setConnection('online');
  await tap('Try again', 'Continue');
  expect(await findControl('Reverse')).toBeOnTheScreen();
});
