import Big from 'big.js';

// A size counts the smallest unit of its kind, so every size is a whole number.
const AMOUNTS = new Map([
  ['g', {kind: 'mass', size: 1000000}],
  ['mg', {kind: 'mass', size: 1000}],
  ['mcg', {kind: 'mass', size: 1}],
  ['units', {kind: 'activity', size: 1000}],
  ['milliunits', {kind: 'activity', size: 1}],
  ['mEq', {kind: 'charge', size: 1}],
]);
const DOSE_UNIT = /^(\w+)(\/kg)?(?:\/(min|h))?$/;

export const AMOUNT_UNITS = [...AMOUNTS.keys()];

/** How many `to` make one `from`, or null for units of different kinds, which never convert. */
export function unitFactor(from, to) {
  const source = AMOUNTS.get(from);
  const target = AMOUNTS.get(to);
  if (!source || !target || source.kind !== target.kind) {
    return null;
  }
  return new Big(source.size).div(target.size).toNumber();
}

/** 'mcg/kg/min' gives {amountUnit: 'mcg', perKg: true, time: 'min'}. A single dose has no time; nonsense gives null. */
export function splitDoseUnit(doseUnit) {
  const [, amountUnit, perKg, time = null] = DOSE_UNIT.exec(doseUnit) ?? [];
  return AMOUNTS.has(amountUnit) ? {amountUnit, perKg: Boolean(perKg), time} : null;
}

export function joinDoseUnit({amountUnit, perKg, time}) {
  return [amountUnit, perKg && 'kg', time].filter(Boolean).join('/');
}

/** How much of `unit` one mL of a bag or vial holds, or null if its amount is of another kind. */
export function strengthIn({amount, amountUnit, volumeMl}, unit) {
  const factor = unitFactor(amountUnit, unit);
  return factor === null ? null : new Big(amount).times(factor).div(volumeMl).toNumber();
}
