import Big from 'big.js';
import {parseNumber, toFieldText} from '../../../common/typedNumber.js';
import {weightEntry} from '../../../common/weight.js';
import {doseCautions, pumpCautions} from '../../calculators/cautions.js';
import {listedTitration} from '../../calculators/drugs.js';
import {SOLVERS} from '../../calculators/infusionAnswers.js';
import {bagEntry, EMPTY_INFUSION} from '../../calculators/infusionEntry.js';

/** An answer's result as a field would hold it: "1,200 units/h" is "1200". */
export function resultText({result}) {
  return result.split(' ')[0].replaceAll(',', '');
}

/**
 * A drip keeps the bag and the dosing weight that it was worked out with, whatever the sheet says later.
 * A dose that was worked out from the rate is kept as she saw it.
 */
export function dripFromAnswer(id, {drugId, drugName}, answer) {
  const {amount, amountUnit, volumeMl, doseUnit, dose = Number(resultText(answer))} = answer.inputs;
  const bag = {amount, amountUnit, volumeMl};
  return {id, drugId, drugName, bag, dose, doseUnit, weightKg: answer.weightKg, rateMlHr: answer.rateMlPerH};
}

function infusionOf({drugId, drugName, bag, dose, doseUnit}) {
  return {...EMPTY_INFUSION, drugId, drugName, doseUnit, bag: bagEntry(bag), dose: toFieldText(dose)};
}

/** The fields for editing a drip, or for a new one if there is none. */
export function dripForm(drip, slot, weightUnit) {
  return {
    weight: weightEntry(drip?.weightKg ?? slot.weightKg, weightUnit),
    infusion: drip ? infusionOf(drip) : EMPTY_INFUSION,
    solveFor: 'rate',
  };
}

/** A `proposal` is the text of a new {dose} or a new {rate}. The answer is the other, at the drip's own weight. */
export function proposalAnswer(drip, proposal, dosing) {
  const solve = 'dose' in proposal ? SOLVERS.rate : SOLVERS.dose;
  return solve({...infusionOf(drip), ...proposal}, weightEntry(drip.weightKg, 'kg'), dosing);
}

/** The step that she gave, or else one that a source gives in this very unit, or else null. */
export function stepOf(drip, dosing) {
  return drip.step ?? listedTitration(dosing, drip.doseUnit).step ?? null;
}

/** The proposal that is `change` away from a dose, or null if that leaves nothing running. */
export function stepFrom(dose, change) {
  const stepped = new Big(dose).plus(change).toFixed();
  return parseNumber(stepped).error ? null : {dose: stepped};
}

/** A drip that isn't dosed by weight is held to a maximum per kg at the sheet's weight. */
export function dripWarnings(drip, slot, dosing) {
  const cautions = doseCautions({...drip, weightKg: drip.weightKg ?? slot.weightKg}, dosing);
  return [...cautions, ...pumpCautions(drip.rateMlHr)].filter(({isWarning}) => isWarning);
}
