import {control, expect, shown, tap, test, type} from './phone.js';
import {onboard, startTrial} from './steps.js';

const FIVE_DRUGS = {
  levo: 'Norepinephrine',
  vaso: 'Vasopressin',
  Versed: 'Midazolam',
  neo: 'Phenylephrine',
  bicarb: 'Sodium bicarbonate',
};

async function check(page, genericByTyped) {
  await onboard(page);
  await startTrial(page);
  await tap(page, 'Compatibility');
  for (const [typed, generic] of Object.entries(genericByTyped)) {
    await type(page, 'Add a drug', typed);
    await tap(page, `Add ${generic}`);
  }
}

test('a five-drug check finds the worst pair and shows its evidence', async ({page}) => {
  await check(page, FIVE_DRUGS);
  await expect(page.getByRole('alert').filter({hasText: 'Incompatible: do not run together'})).toContainText(
    'Norepinephrine + Sodium bicarbonate',
  );
  await tap(page, 'Norepinephrine + Sodium bicarbonate: Incompatible');
  await expect(shown(page, 'US norepinephrine label')).toBeVisible();
});

test('six drugs fit a 320-wide screen', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await check(page, {...FIVE_DRUGS, Lasix: 'Furosemide'});
  const lastCell = await control(page, /^Sodium bicarbonate \+ Furosemide:/).boundingBox();
  expect(lastCell.width).toBeGreaterThanOrEqual(48);
  expect(lastCell.x + lastCell.width).toBeLessThanOrEqual(320 - 16);
});
