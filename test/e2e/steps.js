import {control, expect, tap, type} from './phone.js';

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

/** From the list of brain sheets to the new patient's sheet. */
export async function addPatient(page, {shiftType = 'ICU', room, name = '', weightKg}) {
  await tap(page, 'New', shiftType);
  await type(page, 'Room', room);
  await type(page, 'Name', name);
  await tap(page, 'Add patient');
  if (weightKg) {
    await tap(page, 'Weight');
    await type(page, 'Weight', String(weightKg));
    await tap(page, 'Save');
  }
  await expect(control(page, 'Open calculator')).toBeVisible();
}
