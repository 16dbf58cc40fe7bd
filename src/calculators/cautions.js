import {isChild} from '../../common/age.js';
import {formatAmount} from '../../common/formatDose.js';
import {limitIn} from './doseLimit.js';
import {dosingFor, findDrug} from './drugs.js';

// A caution is {message, isWarning, ...values}. It goes with a result and never blocks it.

const PUMP_ML_PER_H = {min: 0.1, max: 999};

export function doseCautions({dose, doseUnit, weightKg}, drugId, age) {
  if (!findDrug(drugId)) {
    return [{message: 'calculators.limit.unlistedDrug', isWarning: false}];
  }
  const {limit} = dosingFor(drugId, age);
  if (limit) {
    return limitCautions({dose, doseUnit, weightKg}, limit);
  }
  // A child with no limit of her own still gets a warning for a dose that is too much for an adult.
  const adultLimit = findDrug(drugId).adult.limit;
  if (adultLimit && dose > limitIn(doseUnit, adultLimit, weightKg).value) {
    return [{message: 'calculators.limit.overAdult', isWarning: true}];
  }
  const message = isChild(age) ? 'calculators.limit.noneForChild' : 'calculators.limit.none';
  return [{message, isWarning: false}];
}

export function capCautions({dose, doseUnit, cap}) {
  return dose > cap ? [{message: 'calculators.limit.overCap', isWarning: true, cap: formatAmount(cap, doseUnit)}] : [];
}

export function pumpCautions(rateMlPerH) {
  if (rateMlPerH < PUMP_ML_PER_H.min) {
    return [{message: 'calculators.pump.tooSlow', isWarning: true}];
  }
  if (rateMlPerH > PUMP_ML_PER_H.max) {
    return [{message: 'calculators.pump.tooFast', isWarning: true}];
  }
  return [];
}

function limitCautions({dose, doseUnit, weightKg}, limit) {
  const shown = formatAmount(limit.dose, limit.doseUnit);
  const {value, error} = limitIn(doseUnit, limit, weightKg);
  if (error) {
    return [{message: error, isWarning: true, limit: shown}];
  }
  return dose > value ? [{message: `calculators.limit.over.${limit.kind}`, isWarning: true, limit: shown}] : [];
}
