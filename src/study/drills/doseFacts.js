import {formatAmount, formatWeight} from '../../../common/formatDose.js';
import {MINUTES_PER_HOUR} from '../../calculators/formulas.js';

function formatMinutes(minutes) {
  return minutes > MINUTES_PER_HOUR ? formatAmount(minutes / MINUTES_PER_HOUR, 'h') : formatAmount(minutes, 'min');
}

/** What a problem tells her, as lines of {label, text}. */
export function doseFacts(inputs, t) {
  const {drug, dose, doseUnit, rateMlPerH, amount, amountUnit, volumeMl, minutes, weightKg, dropFactorGttPerMl} =
    inputs;
  const volume = volumeMl && formatAmount(volumeMl, 'mL');
  const facts = [
    dose && ['order', t('study.dose.ordered', {drug, dose: formatAmount(dose, doseUnit)})],
    minutes && ['order', t('study.dose.overTime', {drug, volume, time: formatMinutes(minutes)})],
    rateMlPerH && ['running', t('study.dose.runningAt', {drug, rate: formatAmount(rateMlPerH, 'mL/h')})],
    amount && ['supply', t('study.dose.contents', {amount: formatAmount(amount, amountUnit), volume})],
    weightKg && ['weight', formatWeight(weightKg)],
    dropFactorGttPerMl && ['tubing', formatAmount(dropFactorGttPerMl, 'gtt/mL')],
  ];
  return facts.filter(Boolean).map(([name, text]) => ({label: t(`study.dose.facts.${name}`), text}));
}
