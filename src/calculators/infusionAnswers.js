import {formatDose, formatRate} from '../../common/formatDose.js';
import {capCautions, doseCautions, pumpCautions} from './cautions.js';
import {doseFromRate, infusionRate} from './formulas.js';
import {isBlank, readInfusion, titrationEntry, weightUsed} from './infusionEntry.js';
import {titrationTable} from './titration.js';
import {infusionWorking, reverseWorking} from './working.js';

// An answer is all that a tab shows for what is typed: {result, weightKg, working, cautions}, or an `error`.

export function rateAnswer(infusion, weight, age, capText = '') {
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
    cautions: [...capCautions(inputs), ...doseCautions(inputs, infusion.drugId, age), ...pumpCautions(rate.value)],
  };
}

export function doseAnswer(infusion, weight, age, capText = '') {
  const inputs = readInfusion(infusion, weight, {rateMlPerH: infusion.rate, ...optionalCap(capText)});
  const dose = inputs.error ? inputs : doseFromRate(inputs);
  if (dose.error) {
    return dose;
  }
  const running = {...inputs, dose: dose.value};
  return {
    weightKg: weightUsed(inputs),
    result: formatDose(dose.value, inputs.doseUnit),
    working: reverseWorking(inputs, dose.value),
    cautions: [
      ...capCautions(running),
      ...doseCautions(running, infusion.drugId, age),
      ...pumpCautions(inputs.rateMlPerH),
    ],
  };
}

/** The result is the starting rate, and `rows` holds each {dose, rateMlPerH, cautions}. */
export function titrationAnswer(infusion, weight, age) {
  const inputs = readInfusion(infusion, weight, titrationEntry(infusion, age));
  const table = inputs.error ? inputs : titrationTable(inputs);
  if (table.error) {
    return table;
  }
  const rows = table.rows.map(({dose, rateMlPerH}) => ({
    dose,
    rateMlPerH,
    cautions: [...doseCautions({...inputs, dose}, infusion.drugId, age), ...pumpCautions(rateMlPerH)],
  }));
  const cautions = new Map(rows.flatMap((row) => row.cautions).map((caution) => [caution.message, caution]));
  return {
    rows,
    weightKg: weightUsed(inputs),
    result: formatRate(rows[0].rateMlPerH),
    working: infusionWorking({...inputs, dose: inputs.start}, rows[0].rateMlPerH),
    cautions: [...cautions.values()],
  };
}

function optionalCap(text) {
  return isBlank(text) ? {} : {cap: text};
}
