import {findDrug} from '../src/calculators/drugs.js';
import {infusionRate} from '../src/calculators/formulas.js';
import {weightUsed} from '../src/calculators/infusionEntry.js';

/** A drip of a listed drug, in its first bag and usual unit, for 80 kg. Its id is `drip-<drugId>`. */
export function testDrip(drugId, dose, fields = {}) {
  const {name, adult} = findDrug(drugId);
  const {bag = adult.bags[0], doseUnit = adult.doseUnits[0]} = fields;
  const weightKg = weightUsed({doseUnit, weightKg: 80});
  const rateMlHr = infusionRate({...bag, dose, doseUnit, weightKg}).value;
  return {id: `drip-${drugId}`, drugId, drugName: name, bag, dose, doseUnit, weightKg, rateMlHr, ...fields};
}
