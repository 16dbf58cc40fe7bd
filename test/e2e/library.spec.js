import {expect, shown, tap, test, type} from './phone.js';
import {onboard, startTrial} from './steps.js';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

test.beforeEach(async ({page}) => {
  await onboard(page);
  await startTrial(page);
  await tap(page, 'Library');
});

test('one box answers a search of each kind', async ({page}) => {
  for (const [text, answer] of [
    ['npo', 'nothing by mouth'],
    ['banana bag', /^A yellow IV bag/],
    ['chf', 'Heart failure, unspecified'],
    ['l 484', 'acetaminophen 500 mg tablet'],
    ['cvp', 'Adult: 2–6 mm Hg'],
    ['crash cart', 'The daily check of the cart and defibrillator.'],
  ]) {
    await type(page, 'Search the Library', text);
    await expect(shown(page, answer)).toBeVisible();
  }
});

test('she finds a worn pill by its color and shape', async ({page}) => {
  await tap(page, 'Pills', 'Red', '3 sides', '20 Xa');
  await expect(shown(page, 'rivaroxaban 20 mg tablet')).toBeVisible();
  await expect(shown(page, 'Confirm with pharmacy')).toBeVisible();
});

test('she checks off an audit and copies it', async ({page}) => {
  await tap(page, 'Audits', 'Crash cart', 'The backboard is on the cart');
  await expect(shown(page, '1 of 11 checked')).toBeVisible();
  await tap(page, 'Copy audit');
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('[x] The backboard is on the cart');
});
