import {BUNDLED_ANALYTES} from './analytes.js';
import {parseResult} from './typedResult.js';

function parse(analyteId, text) {
  const analyte = BUNDLED_ANALYTES[analyteId];
  return parseResult(text, analyte, analyte.units[0]);
}

test('a result keeps its decimals and its unit', () => {
  expect(parse('potassium', '4.0')).toStrictEqual({result: {value: 4, decimals: 1, unit: 'mEq/L'}});
});

test('a comma keypad gives the same result', () => {
  expect(parse('potassium', ' 6,8 ')).toEqual(parse('potassium', '6.8'));
});

test('"less than" is kept with the value', () => {
  expect(parse('troponinI', ' < 0.01').result).toMatchObject({comparator: '<', value: 0.01});
});

test.each(['', '<', '<>4', '4<', '-4', '1.2.3', '1e3', '8o'])('a potassium of "%s" is refused', (text) => {
  expect(parse('potassium', text).error).toMatch(/^number\./);
});

test.each([
  ['platelets', '150000', 'cells/mcL'],
  ['platelets', '8000', 'cells/mcL'],
  ['neutrophils', '400', 'cells/mcL'],
  ['hemoglobin', '68', 'g/L'],
  ['hematocrit', '0.42', 'L/L'],
  ['creatinine', '88', 'μmol/L'],
  ['ionizedCalcium', '1.2', 'mmol/L'],
  ['dDimer', '2.4', 'mg/L FEU'],
])('%s typed as %s is refused with a pointer to %s', (analyteId, text, otherUnit) => {
  expect(parse(analyteId, text)).toMatchObject({error: 'labs.result.wrongUnit', otherUnit});
});

test.each([
  ['potassium', '68'],
  ['ph', '735'],
])('%s of %s, with its point missed, is refused', (analyteId, text) => {
  expect(parse(analyteId, text).error).toBe('labs.result.impossible');
});
