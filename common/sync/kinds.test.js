import {SHIFT_TYPES} from '../templateLimits.js';
import {fitsKind} from './kinds.js';

const RHYTHM_RESULT = {
  id: 'one',
  capturedAt: 1_800_000_000_000,
  label: 'afib',
  confidence: 0.8,
  alternates: [{label: 'aflutter', confidence: 0.1}],
  rateBpm: 112,
  prMs: null,
  qrsMs: 90,
  qtMs: null,
  qtcMs: null,
  rateEntered: false,
  onDevice: true,
};

test.each(SHIFT_TYPES)('a template saved from the %s sheet fits', (shiftType) => {
  const builtIn = require(`../../json/templates/${shiftType}.json`);
  expect(fitsKind('templates', {...builtIn, id: 'hers', builtIn: false})).toBe(true);
});

test('a rhythm result with missing measurements fits', () => {
  expect(fitsKind('rhythmResults', RHYTHM_RESULT)).toBe(true);
});

test('a rhythm result that is linked to a patient does not fit', () => {
  expect(fitsKind('rhythmResults', {...RHYTHM_RESULT, slotId: 'slot-A'})).toBe(false);
});

test.each(['slots', 'doses', 'constructor'])('%s is not a kind that syncs', (kind) => {
  expect(fitsKind(kind, null)).toBe(false);
});
