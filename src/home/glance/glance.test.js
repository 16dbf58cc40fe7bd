import fc from 'fast-check';
import {testDose, testPrn} from '../../../test/doses.js';
import {testPotassium} from '../../../test/labs.js';
import {testSlot} from '../../../test/patients.js';
import {at} from '../../../test/timeZones.js';
import {BUNDLED_ANALYTES} from '../../labs/analytes.js';
import {give} from '../../medTimer/doseEdits.js';
import {criticalItems, fitOnHome, timedItems} from './glance.js';

const NOW = at('10:00');
const anyItems = fc.array(fc.record({kind: fc.constantFrom('critical', 'overdue', 'due', 'reassess')}), {
  maxLength: 30,
});

function kindsAt(...times) {
  const doses = times.map((time) => testDose({dueAt: at(time)}));
  return timedItems(doses, NOW).map(({kind}) => kind);
}

test('what is overdue comes before what is due', () => {
  expect(kindsAt('11:00', '09:45', '09:00')).toEqual(['overdue', 'due', 'due']);
});

test('due next is every dose of the next due time, and none later', () => {
  expect(kindsAt('11:00', '11:00', '12:00')).toEqual(['due', 'due']);
});

test('a PRN shows only by its reassessment', () => {
  const doses = [give(testPrn({reassessMin: 30}), NOW), testPrn({drugName: 'ondansetron'})];
  expect(timedItems(doses, NOW)).toMatchObject([{kind: 'reassess', at: at('10:30')}]);
});

test('a critical lab goes once a newer result is not critical', () => {
  const slot = testSlot({labs: [testPotassium(6.8, '08:00'), testPotassium(5.2, '09:30')]});
  expect(criticalItems([slot], BUNDLED_ANALYTES)).toEqual([]);
});

test('no kind of item crowds another off Home', () => {
  const kindsIn = (items) => new Set(items.map(({kind}) => kind));
  fc.assert(
    fc.property(anyItems, (items) => {
      expect(kindsIn(fitOnHome(items).shown)).toEqual(kindsIn(items));
    }),
    {seed: 9},
  );
});

test('every item is either shown on Home or counted', () => {
  fc.assert(
    fc.property(anyItems, (items) => {
      const {shown, left} = fitOnHome(items);
      expect(left.reduce((total, {count}) => total + count, shown.length)).toBe(items.length);
    }),
    {seed: 9},
  );
});
