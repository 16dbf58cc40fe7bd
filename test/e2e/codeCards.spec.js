import {expect, shown, tap, test, type} from './phone.js';
import {onboard} from './steps.js';

test('a whole VF arrest, with a reload in the middle', async ({page}) => {
  const setTime = (time) => page.clock.setSystemTime(new Date(`2027-01-07T${time}`));
  await onboard(page);
  await setTime('03:00');
  await tap(page, 'Code Cards', 'Adult cardiac arrest', 'Start code', 'Metronome');
  await tap(page, 'Next', 'Shockable', 'Log Shock', 'Next', 'Log IV or IO in');

  await setTime('03:02');
  await tap(page, 'Next', 'Shockable', 'Log Shock', 'Next');
  await expect(shown(page, '10 mL of 0.1 mg/mL')).toBeVisible();
  await tap(page, 'Log EPINEPHrine');

  await setTime('03:06');
  await page.reload();
  await tap(page, 'Return to Adult cardiac arrest');
  await expect(shown(page, 'Check rhythm')).toBeVisible();
  await expect(shown(page, 'Epi due')).toBeVisible();

  await tap(page, 'Next', 'Shockable', 'Log Shock', 'Next');
  await expect(shown(page, '300 mg')).toBeVisible();
  await tap(page, 'Log Amiodarone', 'Next', 'Pulse is back', 'End code', 'End code');

  await expect(shown(page, 'Code log')).toBeVisible();
  for (const entry of ['IV or IO in', 'EPINEPHrine', 'Shock #3', 'Amiodarone', 'ROSC', 'Ended']) {
    await expect(shown(page, entry)).toBeVisible();
  }
});

test('a 14 kg child’s arrest has the right shocks and doses', async ({page}) => {
  await onboard(page);
  await tap(page, 'Code Cards', 'Child cardiac arrest', 'Start code');
  await type(page, 'Weight', '14');

  await tap(page, 'Next', 'Shockable');
  await expect(shown(page, '28 J')).toBeVisible();
  await tap(page, 'Next', 'Next', 'Shockable');
  await expect(shown(page, '56 J')).toBeVisible();
  await tap(page, 'Next');
  await expect(shown(page, '0.14 mg')).toBeVisible();
  await expect(shown(page, '1.4 mL of 0.1 mg/mL')).toBeVisible();
  await tap(page, 'Next', 'Shockable', 'Next');
  await expect(shown(page, '70 mg')).toBeVisible();
  await expect(shown(page, '1.4 mL of 50 mg/mL')).toBeVisible();
});
