import {readFields} from '../../common/readFields.js';
import {parseNumber, toFieldText} from '../../common/typedNumber.js';
import {MOST_BAGS} from '../../common/unitNumbers.js';
import {splitDoseUnit} from '../../common/units.js';
import {checkUnitsMatch} from '../calculators/formulas.js';
import {EMPTY_BAG, isBlank, isEmptyBag, isSameBag, readBag} from '../calculators/infusionEntry.js';

export function emptyBagOf({adult}) {
  return {...EMPTY_BAG, amountUnit: adult.bags[0]?.amountUnit ?? EMPTY_BAG.amountUnit};
}

/** The form for a drug, from her unit's record of it if there is one. */
export function drugEntry(drug, {bags = [], limit} = {}) {
  return {
    bags,
    newBag: emptyBagOf(drug),
    maximum: toFieldText(limit?.dose),
    doseUnit: (limit ?? drug.adult.limit)?.doseUnit ?? drug.adult.doseUnits[0],
  };
}

/** Her bags as a `value`, along with one that she has typed and not yet added. */
export function readBags({bags, newBag}, drug) {
  const typed = isEmptyBag(newBag) ? null : readBag(newBag, drug.adult.doseUnits[0]);
  if (typed?.error) {
    return typed.field === 'units' ? typed : {error: 'unitNumbers.drug.errors.bag'};
  }
  const all = typed && !bags.some((bag) => isSameBag(bag, typed)) ? [...bags, typed] : bags;
  return all.length > MOST_BAGS ? {error: 'unitNumbers.drug.errors.tooManyBags', most: MOST_BAGS} : {value: all};
}

export function readMaximum({maximum, doseUnit}, drug) {
  if (isBlank(maximum)) {
    return {value: null};
  }
  const [usualUnit] = drug.adult.doseUnits;
  if (checkUnitsMatch(doseUnit, splitDoseUnit(usualUnit).amountUnit)) {
    return {error: 'unitNumbers.drug.errors.maximumUnit', drug: drug.name, usualUnit, doseUnit};
  }
  const dose = parseNumber(maximum);
  return dose.error ? dose : {value: {dose: dose.value, doseUnit}};
}

/** Her {bags, limit} as `values`, or else `errors`. */
export function readDrug(entry, drug) {
  return readFields({bags: readBags(entry, drug), limit: readMaximum(entry, drug)});
}
