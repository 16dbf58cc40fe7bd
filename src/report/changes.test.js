import {testDose, testPrn} from '../../test/doses.js';
import {testDrip} from '../../test/drips.js';
import {testPotassium} from '../../test/labs.js';
import {testSlot} from '../../test/patients.js';
import {at} from '../../test/timeZones.js';
import {i18n} from '../app/i18n.js';
import {runDrip} from '../brainSheet/drips/dripEdits.js';
import {BUNDLED_ANALYTES} from '../labs/analytes.js';
import {give} from '../medTimer/doseEdits.js';
import {describeChange, shiftChanges} from './changes.js';

function changesOf({doses = [], ...fields}) {
  return shiftChanges(testSlot(fields), {doses, analytes: BUNDLED_ANALYTES}).map((change) =>
    describeChange(change, i18n.t),
  );
}

function titrated(dosesByTime) {
  const run = (slot, [time, dose]) => runDrip(slot, testDrip('norepinephrine', dose), {id: time, at: at(time)});
  return Object.entries(dosesByTime).reduce(run, testSlot());
}

test.each([
  ['a lab that she was handed', {labs: [testPotassium(6.8, '07:10')]}],
  ['a drip that she was handed', titrated({'07:10': 0.1})],
  ['a lab that stays normal', {labs: [testPotassium(4.1, '07:10'), testPotassium(4.3)]}],
  ['a lab that is the same again', {labs: [testPotassium(5.4, '07:10'), testPotassium(5.4)]}],
  ['a scheduled dose that she gave', {doses: [give(testDose(), at('11:00'))]}],
])('%s is no change', (_, shift) => {
  expect(changesOf(shift)).toEqual([]);
});

test('a lab that has come back to normal is a change', () => {
  expect(changesOf({labs: [testPotassium(2.8, '07:10'), testPotassium(3.9)]})).toEqual([
    {title: 'K 3.9 mEq/L (Normal)', detail: 'was 2.8 mEq/L'},
  ]);
});

test('a critical lab is still told after it has been corrected', () => {
  const labs = [testPotassium(6.8), testPotassium(4.5, '12:00'), testPotassium(4.4, '16:00')];
  expect(changesOf({labs})).toMatchObject([{title: 'K 6.8 mEq/L (Critical high)'}, {title: 'K 4.4 mEq/L (Normal)'}]);
});

test('a PRN that she gave is a change', () => {
  expect(changesOf({doses: [give(testPrn(), at('11:00'))]})).toMatchObject([{title: 'Gave morphine'}]);
});

test('a drip’s steps read as one, from the first dose to the last', () => {
  expect(changesOf(titrated({'07:10': 0.1, '09:00': 0.3, '12:00': 0.2}))).toEqual([
    {title: 'Norepinephrine changed from 0.1 mcg/kg/min (30 mL/h) to 0.2 mcg/kg/min (60 mL/h)', detail: 'in 2 steps'},
  ]);
});
