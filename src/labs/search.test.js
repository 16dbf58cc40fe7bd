import {searchByName} from '../../common/searchByName.js';
import {BUNDLED_ANALYTES} from './analytes.js';

const analytes = Object.values(BUNDLED_ANALYTES);

test.each([
  ['K', 'potassium'],
  ['k+', 'potassium'],
  [' HGB ', 'hemoglobin'],
  ['mag', 'magnesium'],
  ['creat', 'creatinine'],
  ['tbili', 'totalBilirubin'],
  ['ionized calcium', 'ionizedCalcium'],
  ['ph', 'ph'],
  ['PTT', 'aptt'],
  ['dilantin', 'phenytoin'],
])('"%s" finds %s first', (query, id) => {
  expect(searchByName(analytes, query)[0].id).toBe(id);
});

test.each(['', ' ( ', 'zzz'])('"%s" finds nothing', (query) => {
  expect(searchByName(analytes, query)).toEqual([]);
});
