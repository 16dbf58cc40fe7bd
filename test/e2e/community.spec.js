import {newEmail} from './mail.js';
import {control, expect, shown, tap, test, type} from './phone.js';
import {signIn} from './signIn.js';
import {onboard, startTrial} from './steps.js';

async function join(page, role) {
  await onboard(page, role);
  await signIn(page, newEmail());
}

async function pickHandle(page, handle) {
  await tap(page, 'Pick a handle');
  await type(page, 'Handle', handle);
  await tap(page, 'Save');
}

async function expectLiveToolsToSay(page, reason) {
  for (const tool of ['Friend Finder', 'Marketplace']) {
    await tap(page, tool);
    await expect(shown(page, reason)).toBeVisible();
    await tap(page, 'Go back');
  }
}

async function expectReferencesToOpen(page) {
  await tap(page, 'Unionize');
  await expect(shown(page, 'Nursing unions')).toBeVisible();
  await tap(page, 'Go back', 'Practice and Ethics');
  await type(page, 'Search topics', 'delegation');
  await expect(page.getByRole('button', {name: /^Delegat/}).first()).toBeVisible();
}

test('a request sent on one phone appears on the other with no refresh', async ({page, openPhone}) => {
  const other = await openPhone();
  await Promise.all([join(page, 'RN'), join(other, 'CNA')]);
  await tap(page, 'Friend Finder');
  await pickHandle(page, 'day_shift');
  await tap(other, 'Friend Finder');
  await pickHandle(other, 'NightOwl');
  await expect(shown(other, 'No friends yet')).toBeVisible();

  await type(page, 'Search by handle', 'nightowl');
  await expect(shown(page, 'CNA')).toBeVisible();
  await tap(page, 'Add @NightOwl');
  await tap(other, 'Accept @day_shift');

  await expect(shown(other, 'Friends (1)')).toBeVisible();
  await expect(shown(page, 'Friend')).toBeVisible();
});

test('a listing is posted on one phone, found on another, and marked sold', async ({page, openPhone}) => {
  const buyer = await openPhone();
  await Promise.all([join(page, 'RN'), join(buyer, 'RN')]);
  await startTrial(page);
  await tap(page, 'Marketplace', 'Sell');
  await pickHandle(page, 'gear_seller');
  await type(page, 'Title', 'Pocket Doppler');
  await type(page, 'Price', '$1,200.50');
  await tap(page, 'Gear');
  await type(page, 'How buyers reach you', 'Text 555-0100');
  await tap(page, 'Post listing');
  await expect(control(page, 'Pocket Doppler')).toBeVisible();

  await tap(buyer, 'Marketplace');
  await type(buyer, 'Search listings', 'doppler');
  await tap(buyer, 'Pocket Doppler');
  await expect(shown(buyer, 'Text 555-0100')).toBeVisible();
  await expect(shown(buyer, '$1,200.50')).toBeVisible();

  await tap(page, 'Pocket Doppler', 'Mark sold');
  await expect(shown(page, 'Sold')).toBeVisible();
  await tap(buyer, 'Go back');
  await expect(shown(buyer, 'No listing matches')).toBeVisible();
});

test('signed out, the live tools ask her to sign in and the references open', async ({page}) => {
  await onboard(page);
  await expectLiveToolsToSay(page, 'Sign in to use this');
  await expectReferencesToOpen(page);
});

test('offline, the live tools say so and the references open', async ({page, context}) => {
  await join(page, 'RN');
  await context.setOffline(true);
  await expectLiveToolsToSay(page, 'Offline — try later');
  await expectReferencesToOpen(page);
});
