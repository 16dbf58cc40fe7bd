import {formatDose, formatRate} from '../../common/formatDose.js';
import {capCautions, doseCautions, pumpCautions} from './cautions.js';
import {doseFromRate, infusionRate} from './formulas.js';
import {isBlank, readInfusion, titrationEntry, weightUsed} from './infusionEntry.js';
import {titrationDoses} from './titration.js';
import {infusionWorking, reverseWorking} from './working.js';

// An answer is all that a tab shows for what is typed: {result, weightKg, working, cautions}, or an `error`.

export function rateAnswer(infusion, weight, dosing, capText = '') {
  const inputs = readInfusion(infusion, weight, {dose: infusion.dose, ...optionalCap(capText)});
  const rate = inputs.error ? inputs : infusionRate(inputs);
  if (rate.error) {
    return rate;
  }
  return {
    inputs,
    rateMlPerH: rate.value,
    weightKg: weightUsed(inputs),
    result: formatRate(rate.value),
    working: infusionWorking(inputs, rate.value),
    cautions: [...capCautions(inputs), ...doseCautions(inputs, dosing), ...pumpCautions(rate.value)],
  };
}

function doseAnswer(infusion, weight, dosing, capText = '') {
  const inputs = readInfusion(infusion, weight, {rateMlPerH: infusion.rate, ...optionalCap(capText)});
  const dose = inputs.error ? inputs : doseFromRate(inputs);
  if (dose.error) {
    return dose;
  }
  const running = {...inputs, dose: dose.value};
  return {
    inputs,
    rateMlPerH: inputs.rateMlPerH,
    weightKg: weightUsed(inputs),
    result: formatDose(dose.value, inputs.doseUnit),
    working: reverseWorking(inputs, dose.value),
    cautions: [...capCautions(running), ...doseCautions(running, dosing), ...pumpCautions(inputs.rateMlPerH)],
  };
}

/** By what each solves for. */
export const SOLVERS = {dose: doseAnswer, rate: rateAnswer};

/** The result is the starting rate. `rowFor` works out one of the `doses`, so a keystroke costs only the rows drawn. */
export function titrationAnswer(infusion, weight, dosing) {
  const inputs = readInfusion(infusion, weight, titrationEntry(infusion, dosing));
  const table = inputs.error ? inputs : titrationDoses(inputs);
  if (table.error) {
    return table;
  }

  function rowFor(dose) {
    const rateMlPerH = infusionRate({...inputs, dose}).value;
    return {
      dose,
      rateMlPerH,
      cautions: [...doseCautions({...inputs, dose}, dosing), ...pumpCautions(rateMlPerH)],
    };
  }

  const first = rowFor(inputs.start);
  // A caution on any row is also on the first or the last.
  const cautions = [...first.cautions, ...rowFor(inputs.max).cautions];
  return {
    doses: table.doses,
    rowFor,
    weightKg: weightUsed(inputs),
    result: formatRate(first.rateMlPerH),
    working: infusionWorking({...inputs, dose: inputs.start}, first.rateMlPerH),
    cautions: [...new Map(cautions.map((caution) => [caution.message, caution])).values()],
  };
}

function optionalCap(text) {
  return isBlank(text) ? {} : {cap: text};
}
