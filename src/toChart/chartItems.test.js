import {testDose, testPrn} from '../../test/doses.js';
import {testDrip} from '../../test/drips.js';
import {testPotassium} from '../../test/labs.js';
import {testSlot} from '../../test/patients.js';
import {at} from '../../test/timeZones.js';
import {i18n} from '../app/i18n.js';
import {runDrip} from '../brainSheet/drips/dripEdits.js';
import {BUNDLED_ANALYTES} from '../labs/analytes.js';
import {clearReassessment, give, skip, takeBackLast} from '../medTimer/doseEdits.js';
import {chartItems, factsForNote} from './chartItems.js';
import {withQuickNote} from './quickNotes.js';

const NOTE = {id: 'note', at: at('09:10'), text: 'Turned'};

function itemsOf({doses = [], ...fields}) {
  return chartItems(testSlot(fields), {doses, analytes: BUNDLED_ANALYTES});
}

function factsOf(shift, now = at('18:00')) {
  return factsForNote(itemsOf(shift), now, i18n.t);
}

function dripAddedAt(time) {
  return runDrip(testSlot(), testDrip('norepinephrine', 0.1), {id: 'start', at: at(time)});
}

test('doses, drips, critical labs and notes are listed by time', () => {
  const shift = {
    doses: [give(testDose(), at('11:00'))],
    labs: [testPotassium(6.8)],
    quickNotes: [NOTE],
    ...dripAddedAt('10:00'),
  };
  expect(factsOf(shift).split('\n')).toEqual([
    '09:00: K 6.8 mEq/L (Critical high)',
    '09:10: Turned',
    '10:00: Norepinephrine started at 0.1 mcg/kg/min (30 mL/h)',
    '11:00: Gave cefepime',
  ]);
});

test('a reassessment is listed at the time that she did it', () => {
  const dose = clearReassessment(give(testPrn({reassessMin: 30}), at('08:00')), at('08:00'), at('08:40'));
  expect(factsOf({doses: [dose]})).toBe('08:00: Gave morphine\n08:40: Reassessed after morphine');
});

test('a skipped dose is listed', () => {
  expect(factsOf({doses: [skip(testDose({repeat: {everyMin: 360}}))]})).toBe('11:00: Not marked given: cefepime');
});

test('a critical lab drawn before her shift is listed if it came back after report', () => {
  expect(itemsOf({labs: [testPotassium(6.8, '08:15', '06:00')]})).toHaveLength(1);
});

test.each([
  ['a lab that is only high', {labs: [testPotassium(5.4)]}],
  ['a critical lab that she was handed', {labs: [testPotassium(6.8, '07:10', '04:00')]}],
  ['a drip that she was handed', dripAddedAt('07:10')],
  ['a dose that she took back', {doses: [takeBackLast(give(testDose(), at('11:00')))]}],
  ['another patient’s dose', {doses: [give(testDose({slotId: 'slot-B'}), at('11:00'))]}],
])('%s is not listed', (_, shift) => {
  expect(itemsOf(shift)).toEqual([]);
});

test('a note that she changes has to be charted again', () => {
  const edited = withQuickNote({quickNotes: [NOTE], charted: [NOTE.id]}, {...NOTE, text: 'Turned left'});
  expect(itemsOf(edited)).toMatchObject([{isCharted: false}]);
});

test('after midnight, an earlier fact carries its date', () => {
  expect(factsOf({quickNotes: [NOTE]}, at('00:30', '2027-01-08'))).toBe('Jan 7, 09:10: Turned');
});
