import {control, expect, field, longPress, shown, tap, test, type} from './phone.js';
import {addPatient, onboard, startTrial} from './steps.js';

test.beforeEach(async ({page}) => {
  await onboard(page);
  await startTrial(page);
  await tap(page, 'Brain Sheets');
});

test('a nurse works a shift with no account, from report to End shift', async ({page}) => {
  await test.step('take report on four patients', async () => {
    for (const room of ['401', '402', '403', '404']) {
      await addPatient(page, {room, weightKg: 80});
      await longPress(page, 'Code status');
      await tap(page, 'Full code', 'Done', 'Go back');
    }
  });

  await test.step('see a potassium of 6.8 flagged', async () => {
    await tap(page, 'Room 402 · Patient B', 'Labs', 'Potassium');
    await type(page, 'Result', '6.8');
    await tap(page, 'Save', 'Done');
    await expect(shown(page, 'Critical high')).toBeVisible();
  });

  await test.step('work out a drip from the sheet’s weight', async () => {
    await tap(page, 'Open calculator');
    await expect(field(page, 'Weight')).toHaveValue('80');
    await tap(page, 'Norepinephrine', /4 mg in 250 mL/);
    await type(page, 'Dose', '0.1');
    await expect(shown(page, '30 mL/h')).toBeVisible();
  });

  await test.step('reload with nothing lost', async () => {
    await page.reload();
    await tap(page, 'Brain Sheets');
    await expect(page.getByText('Code status: Full code')).toHaveCount(4);
    await expect(control(page, 'Room 402 · Patient B')).toContainText('K 6.8 · Critical high');
  });

  await test.step('end the shift', async () => {
    await tap(page, 'End shift', 'End shift');
    await expect(shown(page, 'No patients yet — add one to start report.')).toBeVisible();
  });
});

test('a swipe deletes a patient, and Undo brings her back', async ({page}) => {
  await addPatient(page, {room: '401'});
  await tap(page, 'Go back');
  const card = control(page, 'Room 401 · Patient A');
  const {x, y, width} = await card.boundingBox();

  await page.mouse.move(x + width - 10, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 40, {steps: 20});
  await page.mouse.up();
  await expect(card).toBeHidden();

  await tap(page, 'Undo');
  await expect(card).toBeVisible();
});

test('the dose that she is typing and its result both stay in sight above the keyboard', async ({page}) => {
  await addPatient(page, {room: '401', weightKg: 80});
  await tap(page, 'Open calculator', 'Norepinephrine', /4 mg in 250 mL/);
  await type(page, 'Dose', '0.1');
  // What a small phone has left once its keyboard is open.
  await page.setViewportSize({width: 320, height: 300});
  await expect(field(page, 'Dose')).toBeInViewport({ratio: 1});
  await expect(shown(page, '30 mL/h')).toBeInViewport({ratio: 1});
});
