import Big from 'big.js';
import {ageInDays} from '../../common/age.js';
import {formatDrops, formatRate} from '../../common/formatDose.js';
import {readWeight} from '../../common/weight.js';
import {dripRate, maintenanceRate, MINUTES_PER_HOUR} from './formulas.js';
import {readNumbers} from './infusionEntry.js';
import {dripWorking, maintenanceWorking} from './working.js';

const COUNTABLE_DROPS = {min: 1, max: 250};
const NEWBORN = {underDays: 28, underKg: 5};
const USUAL_MAINTENANCE_CAP_ML_PER_H = 100;

export const EMPTY_DRIP_RATE = {volumeMl: '', time: '', timeUnit: 'h', dropFactorGttPerMl: null};

export function dripAnswer({volumeMl, time, timeUnit, dropFactorGttPerMl}) {
  const typed = readNumbers({volumeMl, time});
  if (typed.error) {
    return typed;
  }
  const minutes = new Big(typed.time).times(timeUnit === 'h' ? MINUTES_PER_HOUR : 1).toNumber();
  const inputs = {volumeMl: typed.volumeMl, minutes, dropFactorGttPerMl};
  const drops = dripRate(inputs);
  if (drops.error) {
    return drops;
  }
  const isCountable = drops.value >= COUNTABLE_DROPS.min && drops.value <= COUNTABLE_DROPS.max;
  return {
    weightKg: null,
    result: formatDrops(drops.value),
    working: dripWorking(inputs, drops.value),
    cautions: isCountable ? [] : [{message: 'calculators.dripRate.uncountable', isWarning: true}],
  };
}

export function maintenanceAnswer(weight, age) {
  const inputs = readWeight(weight);
  const rate = inputs.error ? inputs : maintenanceRate(inputs);
  if (rate.error) {
    return {...rate, field: 'weight'};
  }
  const mayBeNewborn = age ? ageInDays(age) < NEWBORN.underDays : inputs.weightKg < NEWBORN.underKg;
  const cautions = [
    mayBeNewborn && {message: 'calculators.maintenance.newborn', isWarning: true},
    rate.value > USUAL_MAINTENANCE_CAP_ML_PER_H && {message: 'calculators.maintenance.oftenCapped', isWarning: false},
  ];
  return {
    weightKg: inputs.weightKg,
    result: formatRate(rate.value),
    working: maintenanceWorking(rate),
    cautions: cautions.filter(Boolean),
  };
}
