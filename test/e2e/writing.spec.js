import {expect, shown, tap, test, type} from './phone.js';
import {onboard, startTrial} from './steps.js';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

test.beforeEach(async ({page}) => {
  await onboard(page);
  await startTrial(page);
  await tap(page, 'Library');
});

async function copiedText(page) {
  await expect(shown(page, 'Copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('she builds a care plan, reopens it and copies it', async ({page}) => {
  await tap(page, 'Care Plan Builder', 'New plan');
  await type(page, 'Search problems', 'chf');
  await tap(page, 'Fluid overload', 'Stays within the fluid limit each day', 'Record all intake and output', 'Save');
  await tap(page, '1 goal · 1 intervention', 'Copy');
  expect(await copiedText(page)).toContain('Interventions\n1. Record all intake and output');
});

test('she writes a note, loses nothing to a reload, and copies it', async ({page}) => {
  await tap(page, 'Note Writer', 'New note', 'SBAR', 'A 12-lead ECG');
  await type(page, 'The concern', 'new chest pain');
  await page.reload();
  await tap(page, 'Library', 'Note Writer', 'SBAR', 'Copy note');
  expect(await copiedText(page)).toBe('Situation: New chest pain.\n\nRecommendation: Requested a 12-lead ECG.');
});
