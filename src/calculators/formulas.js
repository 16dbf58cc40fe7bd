import Big from 'big.js';
import {splitDoseUnit, unitFactor} from '../../common/units.js';
import {checkWeight} from '../../common/weight.js';

// Each formula multiplies exactly and divides once, last. It returns the unrounded `value`, or an `error`.

export const DROP_FACTORS = [10, 15, 20, 60];
export const MINUTES_PER_HOUR = 60;

const MAINTENANCE_KG = {min: 0.5, max: 250};
const MAINTENANCE_TIERS = [
  {fromKg: 0, toKg: 10, mlPerKg: 4},
  {fromKg: 10, toKg: 20, mlPerKg: 2},
  {fromKg: 20, toKg: Infinity, mlPerKg: 1},
];

/** The pump rate in mL/h that delivers a dose. */
export function infusionRate({dose, doseUnit, weightKg, amount, amountUnit, volumeMl}) {
  const refusal = checkPositive(dose) ?? checkInfusion({doseUnit, weightKg, amount, amountUnit, volumeMl});
  if (refusal) {
    return refusal;
  }
  const perHour = doseMultiplier(doseUnit, weightKg).times(dose);
  const inBag = inDoseUnit(amount, amountUnit, doseUnit);
  return {value: perHour.times(volumeMl).div(inBag).toNumber()};
}

/** The dose, in `doseUnit`, that a pump rate delivers. */
export function doseFromRate({rateMlPerH, doseUnit, weightKg, amount, amountUnit, volumeMl}) {
  const refusal = checkPositive(rateMlPerH) ?? checkInfusion({doseUnit, weightKg, amount, amountUnit, volumeMl});
  if (refusal) {
    return refusal;
  }
  const inBag = inDoseUnit(amount, amountUnit, doseUnit);
  const divisor = doseMultiplier(doseUnit, weightKg).times(volumeMl);
  return {value: inBag.times(rateMlPerH).div(divisor).toNumber()};
}

/** One dose, in the amount unit of `doseUnit`. Given a vial, also `drawMl`. */
export function singleDose({dose, doseUnit, weightKg, amount = null, amountUnit, volumeMl = null}) {
  const hasVial = amount !== null || volumeMl !== null;
  const refusal =
    checkPositive(dose) ??
    checkDoseUnit(doseUnit, weightKg, {isRate: false}) ??
    (hasVial ? checkContainer({doseUnit, amount, amountUnit, volumeMl}) : null);
  if (refusal) {
    return refusal;
  }
  const total = doseMultiplier(doseUnit, weightKg).times(dose);
  if (!hasVial) {
    return {value: total.toNumber()};
  }
  const inVial = inDoseUnit(amount, amountUnit, doseUnit);
  return {value: total.toNumber(), drawMl: total.times(volumeMl).div(inVial).toNumber()};
}

/** Drops per minute. */
export function dripRate({volumeMl, minutes, dropFactorGttPerMl}) {
  if (!DROP_FACTORS.includes(dropFactorGttPerMl)) {
    return {error: 'calculators.errors.dropFactor'};
  }
  const refusal = checkPositive(volumeMl, minutes);
  return refusal ?? {value: new Big(volumeMl).times(dropFactorGttPerMl).div(minutes).toNumber()};
}

/** The 4-2-1 rate in mL/h, with its three `parts`. */
export function maintenanceRate({weightKg}) {
  if (!Number.isFinite(weightKg) || weightKg < MAINTENANCE_KG.min || weightKg > MAINTENANCE_KG.max) {
    return {error: 'calculators.errors.maintenanceWeight', ...MAINTENANCE_KG};
  }
  const parts = MAINTENANCE_TIERS.map(({fromKg, toKg, mlPerKg}) => {
    const kg = new Big(Math.min(Math.max(weightKg, fromKg), toKg)).minus(fromKg);
    return {kg: kg.toNumber(), mlPerKg, mlPerH: kg.times(mlPerKg).toNumber()};
  });
  return {value: parts.reduce((sum, part) => sum.plus(part.mlPerH), new Big(0)).toNumber(), parts};
}

/** Turns a dose into the whole patient's amount: for one hour if it is a rate. */
export function doseMultiplier(doseUnit, weightKg) {
  const {perKg, time} = splitDoseUnit(doseUnit);
  return new Big(perKg ? weightKg : 1).times(time === 'min' ? MINUTES_PER_HOUR : 1);
}

export function checkUnitsMatch(doseUnit, amountUnit) {
  const doseAmountUnit = splitDoseUnit(doseUnit).amountUnit;
  const converts = unitFactor(amountUnit, doseAmountUnit) !== null;
  return converts ? null : {error: 'calculators.errors.unitMismatch', doseAmountUnit, amountUnit};
}

function inDoseUnit(amount, amountUnit, doseUnit) {
  return new Big(amount).times(unitFactor(amountUnit, splitDoseUnit(doseUnit).amountUnit));
}

function checkInfusion(inputs) {
  return checkDoseUnit(inputs.doseUnit, inputs.weightKg, {isRate: true}) ?? checkContainer(inputs);
}

function checkContainer({doseUnit, amount, amountUnit, volumeMl}) {
  return checkPositive(amount, volumeMl) ?? checkUnitsMatch(doseUnit, amountUnit);
}

function checkDoseUnit(doseUnit, weightKg, {isRate}) {
  const unit = splitDoseUnit(doseUnit);
  if (!unit || Boolean(unit.time) !== isRate) {
    return {error: 'calculators.errors.doseUnit', doseUnit};
  }
  const weight = checkWeight(weightKg);
  return unit.perKg && weight.error ? weight : null;
}

export function checkPositive(...numbers) {
  const arePositive = numbers.every((number) => Number.isFinite(number) && number > 0);
  return arePositive ? null : {error: 'calculators.errors.notPositive'};
}
