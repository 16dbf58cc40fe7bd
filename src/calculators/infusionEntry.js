import {parseNumber, toFieldText} from '../../common/typedNumber.js';
import {splitDoseUnit} from '../../common/units.js';
import {readWeight} from '../../common/weight.js';
import {dosingFor, findDrug, listedTitration} from './drugs.js';
import {checkUnitsMatch} from './formulas.js';

// An entry is what the fields hold, as typed. Reading one gives a formula's inputs, or an `error` and its `field`.

export const EMPTY_BAG = {amount: '', amountUnit: 'mg', volumeMl: '', isTyped: false};
export const EMPTY_INFUSION = {
  drugId: null,
  drugName: '',
  bag: EMPTY_BAG,
  doseUnit: 'mcg/kg/min',
  dose: '',
  rate: '',
  cap: '',
  titration: {},
};

/** No bag is chosen for her, since it must match the one that is hanging. A number that she typed keeps its unit. */
export function withDrug(infusion, {drugId, drugName}, age) {
  const doses = [infusion.dose, infusion.cap, ...Object.values(infusion.titration)];
  const amountUnit = findDrug(drugId)?.adult.bags[0]?.amountUnit ?? EMPTY_BAG.amountUnit;
  return {
    ...infusion,
    drugId,
    drugName,
    bag: isEmptyBag(infusion.bag) ? {...EMPTY_BAG, amountUnit} : infusion.bag,
    doseUnit: doses.every(isBlank) ? dosingFor(drugId, age).doseUnits[0] : infusion.doseUnit,
  };
}

export function hasTyping({bag, dose, rate, cap, titration}) {
  return (bag.isTyped && !isEmptyBag(bag)) || ![dose, rate, cap, ...Object.values(titration)].every(isBlank);
}

export function isSameBag(a, b) {
  return a.amount === b.amount && a.amountUnit === b.amountUnit && a.volumeMl === b.volumeMl;
}

export function bagEntry({amount, amountUnit, volumeMl}) {
  return {amount: toFieldText(amount), amountUnit, volumeMl: toFieldText(volumeMl), isTyped: false};
}

/** What she typed, over the start, step and maximum that a source gives in this very unit. */
export function titrationEntry(infusion, dosing) {
  const listed = listedTitration(dosing, infusion.doseUnit);
  const textOf = (field) => (listed[field] ? toFieldText(listed[field]) : '');
  return {start: textOf('start'), step: textOf('step'), max: textOf('max'), ...infusion.titration};
}

export function readNumbers(texts) {
  const numbers = {};
  for (const [field, text] of Object.entries(texts)) {
    const typed = parseNumber(text);
    if (typed.error) {
      return {...typed, field};
    }
    numbers[field] = typed.value;
  }
  return numbers;
}

/** The weight may be left empty when the dose isn't per kg. */
export function readDosingWeight(weight, doseUnit) {
  const read = readWeight(weight);
  if (read.error === 'number.empty' && !splitDoseUnit(doseUnit).perKg) {
    return {weightKg: null};
  }
  return read.error ? {...read, field: 'weight'} : read;
}

/** The weight, bag and dose unit of an infusion, along with the numbers in `texts`. */
export function readInfusion({bag, doseUnit}, weight, texts) {
  return combine([
    readDosingWeight(weight, doseUnit),
    isEmptyBag(bag) ? {error: 'calculators.errors.noBag'} : readBag(bag, doseUnit),
    readNumbers(texts),
    {doseUnit},
  ]);
}

export function readBag({amount, amountUnit, volumeMl}, doseUnit) {
  const mismatch = checkUnitsMatch(doseUnit, amountUnit);
  return combine([readNumbers({amount, volumeMl}), mismatch ? {...mismatch, field: 'units'} : {amountUnit}]);
}

/** The weight that a result depends on, if any. */
export function weightUsed({doseUnit, weightKg}) {
  return splitDoseUnit(doseUnit).perKg ? weightKg : null;
}

export function isEmptyBag(bag) {
  return isBlank(bag.amount) && isBlank(bag.volumeMl);
}

export function isBlank(text) {
  return text.trim() === '';
}

/** The first error among the parts, or all of their values as one object. */
export function combine(parts) {
  return parts.find((part) => part.error) ?? Object.assign({}, ...parts);
}
