import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {DAY_MS} from '../../common/time.js';
import {findControl, openApp, tap} from '../../test/app.js';
import {createPhone} from '../../test/phone.js';

async function openSettings(changes) {
  const phone = createPhone();
  const plan = {id: 'current', store: 'google', tier: 'pro', status: 'active', periodEnd: phone.clock.now() + DAY_MS};
  await openApp({phone, entitlement: [{...plan, ...changes}]});
  await tap('Settings');
}

test('the free plan leads to the plans and to Restore', async () => {
  await openApp({paid: false});
  await tap('Settings', 'Free plan');
  expect(await findControl('Restore purchases')).toBeOnTheScreen();
});

test('a plan says when it renews', async () => {
  await openSettings();
  expect(screen.getByText(/renews on Jan 8, 2027/)).toBeOnTheScreen();
});

test('Manage opens the store that bills her', async () => {
  Linking.openURL.mockResolvedValueOnce();
  await openSettings();
  await tap('Manage subscription');
  expect(Linking.openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});

test('a plan lost to a failed payment says how to get it back', async () => {
  await openSettings({status: 'past_due', accessUntil: 1});
  expect(screen.getByText(/to get Penlight Pro back/)).toBeOnTheScreen();
});

test.each([
  ['anotherOwner', /belongs to another Penlight account/],
  ['secondTrial', /already had its free trial/],
])('a plan that covers only this phone says why: %s', async (phoneOnly, reason) => {
  await openSettings({phoneOnly});
  expect(screen.getByText(reason)).toBeOnTheScreen();
});
