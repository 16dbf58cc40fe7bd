import {formatAmount} from '../../common/formatDose.js';
import {limitIn} from './doseLimit.js';

// A caution is {message, isWarning, ...values}. It goes with a result and never blocks it.

const PUMP_ML_PER_H = {min: 0.1, max: 999};

export function doseCautions({dose, doseUnit, weightKg}, {isListed, isForChild, limit, adultLimit}) {
  if (!isListed) {
    return [{message: 'calculators.limit.unlistedDrug', isWarning: false}];
  }
  if (limit) {
    return limitCautions({dose, doseUnit, weightKg}, limit);
  }
  // A child with no limit of her own still gets a warning for a dose that is too much for an adult.
  if (adultLimit && dose > limitIn(doseUnit, adultLimit, weightKg).value) {
    return [{message: 'calculators.limit.overAdult', isWarning: true}];
  }
  const message = isForChild ? 'calculators.limit.noneForChild' : 'calculators.limit.none';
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
