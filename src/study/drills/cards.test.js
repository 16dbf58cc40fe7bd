import {labRecordId} from '../../../common/unitNumbers.js';
import {i18n} from '../../app/i18n.js';
import {BUNDLED_ANALYTES} from '../../labs/analytes.js';
import {withUnitLimits} from '../../labs/unitLimits.js';
import {abbreviationCards} from './abbreviationCards.js';
import {labCards} from './labCards.js';

function labAnswers(cardId, labUnits = 'conventional') {
  return labCards(BUNDLED_ANALYTES, labUnits, i18n.t).find(({id}) => id === cardId)?.answers;
}

function abbreviation(key) {
  return abbreviationCards(i18n.t).find(({term}) => term === key);
}

test('a lab card gives the adult range in her units', () => {
  expect([labAnswers('sodium-range'), labAnswers('sodium-range', 'si')]).toEqual([
    ['136–145 mEq/L'],
    ['136–145 mmol/L'],
  ]);
});

test('a range that differs by sex gives both', () => {
  expect(labAnswers('hemoglobin-range')).toEqual([
    expect.stringMatching(/^Female: /),
    expect.stringMatching(/^Male: /),
  ]);
});

test('a range that changes through adult life has no card', () => {
  expect(labAnswers('esr-range')).toBeUndefined();
});

test('a critical limit that she set is marked as her unit’s', () => {
  const analytes = withUnitLimits(BUNDLED_ANALYTES, {
    [labRecordId('potassium')]: {critical: {low: 3, high: 6, unit: 'mEq/L'}},
  });
  const card = labCards(analytes, 'conventional', i18n.t).find(({id}) => id === 'potassium-critical');
  expect(card.note.text).toMatch(/^Your unit/);
});

test('an abbreviation’s card gives each meaning', () => {
  expect(abbreviation('AMA').answers).toEqual(['against medical advice', 'advanced maternal age']);
});

test('a do-not-use abbreviation’s card says what to write', () => {
  expect(abbreviation('APAP').note.text).toMatch(/^Do not use. Write instead: .*acetaminophen/);
});
