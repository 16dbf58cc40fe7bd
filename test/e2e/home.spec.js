import {control, expect, shown, tap, test} from './phone.js';
import {onboard, startTrial} from './steps.js';

function tiles(page) {
  return page.getByRole('button', {name: /^(Brain Sheets|Calculators|Labs)$/});
}

async function dragOnto(page, title, otherTitle) {
  await page.getByRole('img', {name: `Drag ${title}`}).hover();
  await page.mouse.down();
  // The grid lifts a tile, and later makes room for it, in animations that give no sign when they end.
  await page.waitForTimeout(500);
  const {x, y} = await page.getByRole('img', {name: `Drag ${otherTitle}`}).boundingBox();
  await page.mouse.move(x, y, {steps: 20});
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test('a hidden tile and a dragged tile stay that way after a reload', async ({page}) => {
  await onboard(page);
  await tap(page, 'Edit Home');
  await page.getByRole('checkbox', {name: 'Calculators'}).click();
  await dragOnto(page, 'Labs', 'Brain Sheets');
  await expect(control(page, 'Move Labs up')).toBeDisabled();
  await tap(page, 'Done');

  await page.reload();
  await expect(tiles(page)).toContainText(['Labs', 'Brain Sheets']);
  await expect(tiles(page)).toHaveCount(2);
});

test('the paywall explains each outcome of a purchase', async ({page}) => {
  await onboard(page);
  await page.evaluate(() => window.services.billing.script('cancelled', 'pending', 'failure', 'success'));

  await tap(page, 'Calculators', 'Start free trial');
  await expect(shown(page, /You weren't charged/)).toBeInViewport();
  await tap(page, 'Start free trial');
  await expect(shown(page, /waiting for approval/)).toBeInViewport();
  await tap(page, 'OK', 'Start free trial');
  await expect(shown(page, /didn't go through/)).toBeInViewport();
  await tap(page, 'Try again');
  await expect(shown(page, 'Penlight Pro is unlocked')).toBeInViewport();
});

test('a trial takes the locks off Home for good', async ({page}) => {
  await onboard(page);
  await expect(control(page, 'Calculators')).toContainText('Pro');
  await startTrial(page);

  await page.reload();
  await expect(control(page, 'Calculators')).not.toContainText('Pro');
});
