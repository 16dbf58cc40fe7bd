import sharp from 'sharp';
import {pictureFile} from '../pictureFile.js';
import {stripPicture} from '../stripPicture.js';
import {newEmail} from './mail.js';
import {expect, shown, tap, test} from './phone.js';
import {signIn} from './signIn.js';
import {onboard, startTrial} from './steps.js';

const STRIP = stripPicture({rateBpm: 50, tiltDegrees: 5});
const READING = {timeout: 30_000};

async function chooseStrip(page) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Rhythm Reader', 'Choose from gallery');
  await (await chooser).setFiles({name: 'strip.jpg', mimeType: 'image/jpeg', buffer: await pictureFile(STRIP)});
}

async function dragRight(page, handleId, distance) {
  const handle = page.getByTestId(handleId);
  await handle.hover();
  const {x, y, width, height} = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, {steps: distance});
  await page.mouse.up();
}

test('a strip from the gallery is read, checked with calipers and kept in history', async ({page}) => {
  await onboard(page);
  await startTrial(page);
  await chooseStrip(page);
  await expect(page.getByRole('heading', {name: 'Sinus bradycardia'})).toBeVisible(READING);
  await expect(shown(page, '50 bpm')).toBeVisible();

  await tap(page, 'Calipers');
  await expect(shown(page, '50 bpm if R to R')).toBeVisible();
  await dragRight(page, 'caliper-first', 40);
  await expect(shown(page, '60 bpm if R to R')).toBeVisible();

  await page.reload();
  await tap(page, 'Rhythm Reader', 'History', 'Sinus bradycardia');
  await expect(shown(page, '50 bpm')).toBeVisible();
});

test('a phone with little memory has the server read her crop', async ({page}) => {
  await page.goto('/?lowMemory');
  await onboard(page);
  await signIn(page, newEmail());
  await startTrial(page);
  await chooseStrip(page);
  await dragRight(page, 'crop-top-left', 40);
  const upload = page.waitForRequest('**/api/rhythm/analyze');
  await tap(page, 'Nothing in the frame identifies a patient', 'Send for reading', 'Agree and send');

  await expect(page.getByRole('heading', {name: 'Sinus bradycardia'})).toBeVisible(READING);
  const sent = await sharp((await upload).postDataBuffer()).metadata();
  expect(sent.width).toBeLessThan(0.9 * STRIP.width);
});
