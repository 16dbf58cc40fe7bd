import {
  formatAmount,
  formatDose,
  formatDrawVolume,
  formatDrops,
  formatRate,
  formatStrength,
  formatWeight,
} from '../../common/formatDose.js';
import {splitDoseUnit} from '../../common/units.js';
import {MINUTES_PER_HOUR} from './formulas.js';

// Each formula written out with her numbers, as lines of {name, sum}, so that she can check it by hand.

export function infusionWorking(inputs, rateMlPerH) {
  const product = [formatAmount(inputs.dose, inputs.doseUnit), ...doseFactors(inputs)].join(' × ');
  return [strengthLine(inputs), {name: 'rate', sum: `${product} ÷ ${strengthOf(inputs)} = ${formatRate(rateMlPerH)}`}];
}

export function reverseWorking(inputs, dose) {
  const perHour = `${formatAmount(inputs.rateMlPerH, 'mL/h')} × ${strengthOf(inputs)}`;
  const quotient = [perHour, ...doseFactors(inputs)].join(' ÷ ');
  return [strengthLine(inputs), {name: 'dose', sum: `${quotient} = ${formatDose(dose, inputs.doseUnit)}`}];
}

export function singleDoseWorking(inputs, {value, drawMl}) {
  const total = formatDose(value, splitDoseUnit(inputs.doseUnit).amountUnit);
  const product = [formatAmount(inputs.dose, inputs.doseUnit), ...doseFactors(inputs)].join(' × ');
  const doseLine = {name: 'dose', sum: `${product} = ${total}`};
  if (drawMl === undefined) {
    return [doseLine];
  }
  const drawLine = {name: 'draw', sum: `${total} ÷ ${strengthOf(inputs)} = ${formatDrawVolume(drawMl)}`};
  return [doseLine, strengthLine(inputs), drawLine];
}

export function dripWorking({volumeMl, dropFactorGttPerMl, minutes}, dropsPerMinute) {
  const drops = `${formatAmount(volumeMl, 'mL')} × ${formatAmount(dropFactorGttPerMl, 'gtt/mL')}`;
  return [{name: 'drops', sum: `${drops} ÷ ${formatAmount(minutes, 'min')} = ${formatDrops(dropsPerMinute)}`}];
}

export function maintenanceWorking({parts, value}) {
  const tiers = parts.map(({kg, mlPerKg, mlPerH}) => ({
    name: `tier${mlPerKg}`,
    sum: `${formatWeight(kg)} × ${formatAmount(mlPerKg, 'mL/kg/h')} = ${formatRate(mlPerH)}`,
  }));
  const total = parts.map((part) => formatRate(part.mlPerH)).join(' + ');
  return [...tiers, {name: 'total', sum: `${total} = ${formatRate(value)}`}];
}

function doseFactors({doseUnit, weightKg}) {
  const {perKg, time} = splitDoseUnit(doseUnit);
  return [perKg && formatWeight(weightKg), time === 'min' && formatAmount(MINUTES_PER_HOUR, 'min/h')].filter(Boolean);
}

function strengthLine(inputs) {
  const contents = `${formatAmount(inputs.amount, inputs.amountUnit)} ÷ ${formatAmount(inputs.volumeMl, 'mL')}`;
  return {name: 'strength', sum: `${contents} = ${strengthOf(inputs)}`};
}

function strengthOf(inputs) {
  return formatStrength(inputs, splitDoseUnit(inputs.doseUnit).amountUnit);
}
