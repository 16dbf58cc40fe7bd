import {testDrip} from '../../../test/drips.js';
import {i18n} from '../../app/i18n.js';
import {describeDripChange} from '../../toChart/dripChanges.js';
import {runDrip, stopDrip} from './dripEdits.js';

const RUNNING = testDrip('norepinephrine', 0.1, {step: 0.02});
const SLOT = {drips: [RUNNING]};
const STAMP = {id: 'change-1', at: 1};
const STRONGER = {bag: {amount: 8, amountUnit: 'mg', volumeMl: 250}};

test.each([
  ['Heparin started at 12 units/kg/h (9.6 mL/h)', runDrip, testDrip('heparin', 12)],
  [
    'Norepinephrine changed from 0.1 mcg/kg/min (30 mL/h) to 0.2 mcg/kg/min (60 mL/h)',
    runDrip,
    testDrip('norepinephrine', 0.2),
  ],
  [
    'Norepinephrine changed from 0.1 mcg/kg/min (30 mL/h) to 0.1 mcg/kg/min (15 mL/h), with a new bag of 8 mg in 250 mL',
    runDrip,
    testDrip('norepinephrine', 0.1, STRONGER),
  ],
  ['Norepinephrine stopped, from 0.1 mcg/kg/min (30 mL/h)', stopDrip, RUNNING],
])('a change reads “%s”', (words, edit, drip) => {
  expect(edit(SLOT, drip, STAMP).dripChanges.map((change) => describeDripChange(change, i18n.t))).toEqual([words]);
});

test('saving a drip as it is records no change', () => {
  expect(runDrip(SLOT, RUNNING, STAMP).dripChanges).toEqual([]);
});

test('the ordered step stays through a new bag', () => {
  expect(runDrip(SLOT, testDrip('norepinephrine', 0.1, STRONGER), STAMP).drips[0].step).toBe(0.02);
});

test('the ordered step doesn’t carry over to another unit', () => {
  expect(runDrip(SLOT, testDrip('norepinephrine', 8, {doseUnit: 'mcg/min'}), STAMP).drips[0].step).toBeUndefined();
});
