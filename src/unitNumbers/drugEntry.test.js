import {fitsKind} from '../../common/sync/kinds.js';
import {drugRecordId, MOST_BAGS} from '../../common/unitNumbers.js';
import {findDrug, searchDrugs} from '../calculators/drugs.js';
import {drugEntry, readDrug} from './drugEntry.js';

const HEPARIN = findDrug('heparin');
const BAG = {amount: 25000, amountUnit: 'units', volumeMl: 500};
const TYPED_BAG = {amount: '25000', amountUnit: 'units', volumeMl: '500'};

function read(fields) {
  return readDrug({...drugEntry(HEPARIN), ...fields}, HEPARIN);
}

test('a bag that she typed is saved, even if she didn’t tap Add', () => {
  expect(read({newBag: TYPED_BAG}).values.bags).toEqual([BAG]);
});

test('a bag typed twice is kept once', () => {
  expect(read({bags: [BAG], newBag: TYPED_BAG}).values.bags).toEqual([BAG]);
});

test.each([
  [
    'a bag in a unit that doesn’t convert',
    {newBag: {...TYPED_BAG, amountUnit: 'mg'}},
    'calculators.errors.unitMismatch',
  ],
  ['a bag with no volume', {newBag: {...TYPED_BAG, volumeMl: ''}}, 'unitNumbers.drug.errors.bag'],
  ['one bag too many', {bags: Array(MOST_BAGS + 1).fill(BAG)}, 'unitNumbers.drug.errors.tooManyBags'],
  ['a maximum of zero', {maximum: '0'}, 'number.zero'],
  ['a maximum in a unit that doesn’t convert', {maximum: '5', doseUnit: 'mg/h'}, 'unitNumbers.drug.errors.maximumUnit'],
])('%s is refused', (_name, fields, error) => {
  expect(Object.values(read(fields).errors)).toMatchObject([{error}]);
});

test('every drug’s numbers can be synced', () => {
  for (const drug of searchDrugs('')) {
    const {values} = readDrug({...drugEntry(drug), bags: drug.adult.bags, maximum: '1'}, drug);
    expect(fitsKind('unitNumbers', {id: drugRecordId(drug.id), bags: values.bags, limit: values.limit})).toBe(true);
  }
});

test('numbers that are linked to a patient can’t be synced', () => {
  expect(fitsKind('unitNumbers', {id: 'drug-heparin', bags: [BAG], slotId: 'slot-A'})).toBe(false);
});
