import {openApp, tap} from '../../../test/app.js';
import {testSlot} from '../../../test/patients.js';
import {i18n} from '../../app/i18n.js';
import {blankPage} from './blankPage.js';
import {BUILT_IN_TEMPLATES} from './templates.js';

test.each(BUILT_IN_TEMPLATES)('the blank $name page has every row', (template) => {
  const page = blankPage(template, i18n.t);
  expect(template.rows.filter(({label}) => !page.includes(`>${label}<`))).toEqual([]);
});

test('what she typed in a template stays text on the page', () => {
  const row = {key: 'a', label: '<img>', kind: 'pick', options: ['<img>', 'No'], section: 'assessment'};
  expect(blankPage({name: '<img>', rows: [row]}, i18n.t)).not.toContain('<img>');
});

test('a template prints with nothing of her patients in it', async () => {
  const {sharing} = await openApp({slots: [testSlot({name: 'Test Patient', values: {diagnosis: 'Sepsis'}})]});
  await tap('Brain Sheets', 'Templates', 'Print a blank sheet: ICU');
  expect(sharing.shared).toEqual([{name: 'brain-sheet', html: expect.stringContaining('Vent settings')}]);
  expect(sharing.shared[0].html).not.toMatch(/Test Patient|Sepsis/);
});
