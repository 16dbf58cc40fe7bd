import {expect, shown, tap, test, type} from './phone.js';
import {pickTime} from './pickers.js';
import {onboard} from './steps.js';

test('a free user times a night of doses, from the first PRN to End shift', async ({page}) => {
  await page.clock.setSystemTime(new Date('2027-01-07T23:10'));
  await onboard(page);

  await test.step('give a PRN to a new patient', async () => {
    await tap(page, 'Med Timer', 'Add dose', 'morphine', 'New patient…');
    await type(page, 'Room', '412');
    await tap(page, 'PRN', '4 h', '30 min', 'Save', 'Mark given: morphine');
    await expect(shown(page, 'Cooldown')).toBeVisible();
  });

  await test.step('be stopped from logging it again', async () => {
    await tap(page, 'Mark given: morphine');
    await expect(shown(page, 'Too soon to give')).toBeVisible();
    await tap(page, 'OK');
  });

  await test.step('add a dose for after midnight', async () => {
    await tap(page, 'Add dose');
    await type(page, 'Drug', 'vanc');
    await tap(page, 'vancomycin', 'Room 412 · Patient A');
    await pickTime(page, 'Time', '02:00');
    await tap(page, 'Save');
    await expect(shown(page, 'Due: Tomorrow 02:00')).toBeVisible();
  });

  await test.step('answer the reassessment alarm after a restart', async () => {
    await page.reload();
    await expect.poll(() => page.evaluate(() => window.services.notifications.pending().length)).toBe(3);
    await page.clock.setSystemTime(new Date('2027-01-07T23:50'));
    await tap(page, /Time to reassess/);
    await expect(shown(page, 'Reassess now')).toBeVisible();
    await tap(page, 'Done', 'All doses');
  });

  await test.step('end the shift', async () => {
    await tap(page, 'End shift', 'End shift');
    await expect(shown(page, /^No doses yet/)).toBeVisible();
    expect(await page.evaluate(() => window.services.notifications.pending())).toEqual([]);
  });
});
