import {splitDoseUnit, unitFactor} from '../../common/units.js';
import {doseMultiplier} from './formulas.js';

/**
 * A limit of {dose, doseUnit} as a `value` in the unit that she doses in.
 * Gives an `error` if the two are of different kinds, or if only one is per kg and there is no weight.
 */
export function limitIn(doseUnit, limit, weightKg) {
  const from = splitDoseUnit(limit.doseUnit);
  const to = splitDoseUnit(doseUnit);
  const factor = unitFactor(from.amountUnit, to.amountUnit);
  if (factor === null) {
    return {error: 'calculators.limit.otherKind'};
  }
  if (from.perKg !== to.perKg && !weightKg) {
    return {error: 'calculators.limit.needsWeight'};
  }
  // When both are per kg the weight cancels, so any will do.
  const kg = weightKg ?? 1;
  const perHour = doseMultiplier(limit.doseUnit, kg).times(limit.dose).times(factor);
  return {value: perHour.div(doseMultiplier(doseUnit, kg)).toNumber()};
}
