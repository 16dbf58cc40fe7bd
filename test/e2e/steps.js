import {control, expect, tap} from './phone.js';

async function expectHome(page) {
  await expect(control(page, 'Edit Home')).toBeVisible();
}

/** From a new install to Home. `role` is the text on its tile. */
export async function onboard(page, role = 'RN') {
  await tap(page, role, 'Continue', 'I understand, and will verify results independently', 'Use offline');
  await expectHome(page);
}

/** From Home, through the paywall, and back to Home with the paid tools open. */
export async function startTrial(page) {
  await tap(page, 'Labs', 'Start free trial', 'Continue');
  await expectHome(page);
}
