import fc from 'fast-check';
import {fitsKind} from '../../common/sync/kinds.js';
import {labRecordId} from '../../common/unitNumbers.js';
import {BUNDLED_ANALYTES} from '../labs/analytes.js';
import {flagResult} from '../labs/flag.js';
import {withUnitLimits} from '../labs/unitLimits.js';
import {adultCritical, criticalEntry, readCritical} from './criticalEntry.js';

const LABS_IN_UNITS = Object.values(BUNDLED_ANALYTES).flatMap((analyte) =>
  analyte.units.map((unit) => ({analyte, unit})),
);

function read(analyteId, low, high) {
  const analyte = BUNDLED_ANALYTES[analyteId];
  return readCritical({low, high}, analyte, analyte.units[0]);
}

test.each([
  ['a low above the normal low', 'potassium', '3.6', '6', 'unitNumbers.lab.errors.low'],
  ['a low on the normal low', 'potassium', '3.5', '6', 'unitNumbers.lab.errors.low'],
  ['a high inside the range', 'potassium', '3', '4.9', 'unitNumbers.lab.errors.high'],
  ['a high that is normal for one sex', 'hemoglobin', '7', '17', 'unitNumbers.lab.errors.high'],
  ['a high that is normal in old age', 'ntProBnp', '', '300', 'unitNumbers.lab.errors.high'],
  ['a low for a lab that is normal down to zero', 'troponinI', '0.01', '', 'unitNumbers.lab.errors.low'],
  ['a limit with a sign', 'potassium', '<3', '6', 'unitNumbers.lab.errors.comparator'],
  ['a limit that no lab would report', 'potassium', '3', '600', 'labs.result.impossible'],
  ['no limit at all', 'potassium', ' ', '', 'unitNumbers.lab.errors.neither'],
])('%s is refused', (_name, analyteId, low, high, error) => {
  expect(Object.values(read(analyteId, low, high).errors)).toMatchObject([{error}]);
});

test('a decimal comma reads as a point', () => {
  expect(read('potassium', ' 2,5', '').values).toEqual({low: 2.5, high: null});
});

test('each of Penlight’s own limits can be saved as hers and synced, in any unit', () => {
  for (const {analyte, unit} of LABS_IN_UNITS.filter((lab) => adultCritical(lab.analyte))) {
    const {values} = readCritical(criticalEntry(analyte, adultCritical(analyte), unit), analyte, unit);
    expect(fitsKind('unitNumbers', {id: labRecordId(analyte.id), critical: {...values, unit: unit.name}})).toBe(true);
  }
});

test('no accepted limit makes a normal result critical', () => {
  const adult = fc.record({
    age: fc.record({value: fc.integer({min: 18, max: 100}), unit: fc.constant('years')}),
    sex: fc.constantFrom('f', 'm', null),
  });
  const cases = [fc.constantFrom(...LABS_IN_UNITS), fc.constantFrom('low', 'high'), fc.nat(2000), adult];
  fc.assert(
    fc.property(...cases, ({analyte, unit}, side, tenths, patient) => {
      const result = {value: tenths / 10, unit: unit.name};
      const {values} = readCritical({low: '', high: '', [side]: String(result.value)}, analyte, unit);
      fc.pre(Boolean(values));
      const hers = withUnitLimits(BUNDLED_ANALYTES, {
        [labRecordId(analyte.id)]: {critical: {...values, unit: unit.name}},
      });
      expect(flagResult(hers[analyte.id], result, patient)).toMatch(/^crit/);
      expect(flagResult(analyte, result, patient)).not.toBe('normal');
    }),
    {seed: 9, numRuns: 500},
  );
});
