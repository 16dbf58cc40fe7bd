import {readFile} from 'node:fs/promises';
import {expect, shown, tap, test, type} from './phone.js';
import {pickDate} from './pickers.js';
import {onboard} from './steps.js';

test('a nurse is alerted to her license, logs her CE, exports it and renews', async ({page}) => {
  await page.clock.setSystemTime(new Date('2027-01-07T10:00'));
  await onboard(page);

  await test.step('add the license', async () => {
    await tap(page, 'Credentials', 'Add license', 'Texas');
    await pickDate(page, 'Expires', '2027-01-31');
    await tap(page, 'Save');
    await expect(shown(page, '20 hours short')).toBeVisible();
  });

  await test.step('follow its alert from Home, and log a course', async () => {
    await page.reload();
    await tap(page, 'TX RN license: 30-day alert', 'CE log', 'Add course');
    await type(page, 'Course', '=1+1');
    await type(page, 'Contact hours', '20');
    await tap(page, 'Save');
    await expect(shown(page, 'Hours met')).toBeVisible();
  });

  await test.step('export the log', async () => {
    const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export CSV')]);
    expect(await readFile(await download.path(), 'utf8')).toContain(`2027-01-07,"'=1+1",,20`);
  });

  await test.step('renew', async () => {
    await tap(page, 'Renewals', 'Renewed', 'Save');
    await expect(shown(page, 'Expiry: Jan 31, 2029')).toBeVisible();
    await expect(shown(page, 'Feb 1, 2025 to Jan 7, 2027: 20 of 20 CE hours')).toBeVisible();
  });
});
