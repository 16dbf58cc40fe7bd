import {toFieldText} from '../../../common/typedNumber.js';
import {weightEntry} from '../../../common/weight.js';
import {bagEntry, EMPTY_INFUSION} from '../../calculators/infusionEntry.js';

/** A drip keeps the bag and the dosing weight that it was worked out with, whatever the sheet says later. */
export function dripFromAnswer(id, {drugId, drugName}, {inputs, weightKg, rateMlPerH}) {
  const {amount, amountUnit, volumeMl, dose, doseUnit} = inputs;
  return {id, drugId, drugName, bag: {amount, amountUnit, volumeMl}, dose, doseUnit, weightKg, rateMlHr: rateMlPerH};
}

/** The fields for editing a drip, or for a new one if there is none. */
export function dripForm(drip, slot, weightUnit) {
  const weight = weightEntry(drip?.weightKg ?? slot.weightKg, weightUnit);
  if (!drip) {
    return {weight, infusion: EMPTY_INFUSION};
  }
  const {drugId, drugName, bag, dose, doseUnit} = drip;
  return {
    weight,
    infusion: {...EMPTY_INFUSION, drugId, drugName, doseUnit, bag: bagEntry(bag), dose: toFieldText(dose)},
  };
}

/** Replaces the drip that has this id, or else adds it at `position`. */
export function withDrip(drips, drip, position = drips.length) {
  const index = drips.findIndex((other) => other.id === drip.id);
  return index === -1 ? drips.toSpliced(position, 0, drip) : drips.toSpliced(index, 1, drip);
}
