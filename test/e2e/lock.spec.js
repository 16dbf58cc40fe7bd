import {control, expect, field, shown, tap, test, type} from './phone.js';
import {addPatient, onboard, startTrial} from './steps.js';

const WHO = 'Room 412 · Test Patient';

test.beforeEach(async ({page}) => {
  await page.clock.install();
  await onboard(page);
  await startTrial(page);
  await tap(page, 'Settings', '5 min', 'Go back', 'Brain Sheets');
  await addPatient(page, {room: '412', name: 'Test Patient'});
});

async function expectLocked(page) {
  await expect(shown(page, 'Patient data is locked')).toBeVisible();
  await expect(page.getByText(/Test Patient/).filter({visible: true})).toHaveCount(0);
}

async function walkAway(page) {
  await page.clock.fastForward('05:10');
}

test('a sheet left at the desk locks, and opens again with her typing in place', async ({page}) => {
  await tap(page, 'Weight');
  await type(page, 'Weight', '82');
  await walkAway(page);
  await expectLocked(page);
  await tap(page, 'Unlock');
  await expect(field(page, 'Weight')).toHaveValue('82');
});

test('a stranger reaches Code Cards, and no patient', async ({page}) => {
  await walkAway(page);
  await page.evaluate(() => (window.services.deviceLock.recognises = false));
  await tap(page, 'Unlock');
  await expectLocked(page);
  await tap(page, 'Code Cards');
  await expect(control(page, /cardiac arrest/i)).toBeVisible();
  await tap(page, 'Go back');
  await expectLocked(page);
});

test('the app starts locked, and she unlocks it from Home', async ({page}) => {
  await page.reload();
  await expectLocked(page);
  await tap(page, 'Tap to unlock', 'Brain Sheets');
  await expect(shown(page, WHO)).toBeVisible();
});
