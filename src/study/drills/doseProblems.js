import {formatDose, formatDrawVolume, formatDrops, formatRate} from '../../../common/formatDose.js';
import patterns from '../../../json/study/doseProblems.json' with {type: 'json'};
import {doseFromRate, dripRate, infusionRate, maintenanceRate, singleDose} from '../../calculators/formulas.js';
import {
  dripWorking,
  infusionWorking,
  maintenanceWorking,
  reverseWorking,
  singleDoseWorking,
} from '../../calculators/working.js';

const SOLVERS = {
  rate(inputs) {
    const {value} = infusionRate(inputs);
    return {value, unit: 'mL/h', format: formatRate, working: infusionWorking(inputs, value)};
  },
  reverse(inputs) {
    const {value} = doseFromRate(inputs);
    const format = (dose) => formatDose(dose, inputs.doseUnit);
    return {value, unit: inputs.doseUnit, format, working: reverseWorking(inputs, value)};
  },
  draw(inputs) {
    const dose = singleDose(inputs);
    return {value: dose.drawMl, unit: 'mL', format: formatDrawVolume, working: singleDoseWorking(inputs, dose)};
  },
  drops(inputs) {
    const {value} = dripRate(inputs);
    return {value, unit: 'gtt/min', format: formatDrops, working: dripWorking(inputs, value)};
  },
  maintenance(inputs) {
    const rate = maintenanceRate(inputs);
    return {value: rate.value, unit: 'mL/h', format: formatRate, working: maintenanceWorking(rate)};
  },
};

/** {a: [1, 2], b: [3]} gives {a: 1, b: 3} and {a: 2, b: 3}. */
function combinations(choices) {
  return Object.entries(choices).reduce(
    (partials, [name, values]) => partials.flatMap((partial) => values.map((value) => ({...partial, [name]: value}))),
    [{}],
  );
}

/** A problem's numbers are in its id, so one that she missed comes back as it was. */
export const DOSE_PROBLEMS = patterns.flatMap(({id, kind, given, vary}) =>
  combinations(vary).map((numbers) => ({
    id: [id, ...Object.values(numbers)].join('-'),
    kind,
    inputs: {...given, ...numbers},
  })),
);

/** The calculators' `answer` and `working`. A number `isRight` if it rounds to that answer. */
export function solve({kind, inputs}) {
  const {value, unit, format, working} = SOLVERS[kind](inputs);
  const answer = format(value);
  return {answer, unit, working, isRight: (number) => format(number) === answer};
}
