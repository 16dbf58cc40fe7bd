import {formatAmount, formatStrength} from '../../common/formatDose.js';
import {splitDoseUnit} from '../../common/units.js';

/** A bag as its label reads: "4 mg in 250 mL", or "16 mcg/mL" for a bare strength. */
export function bagLabel({amount, amountUnit, volumeMl}, t) {
  if (volumeMl === 1) {
    return formatAmount(amount, `${amountUnit}/mL`);
  }
  return t('calculators.bag.contents', {
    amount: formatAmount(amount, amountUnit),
    volume: formatAmount(volumeMl, 'mL'),
  });
}

/** A weak bag's strength is known in the unit that its drug is dosed in: 16 mcg/mL, not 0.016 mg/mL. */
export function standardStrength(bag, usualDoseUnit) {
  return formatStrength(bag, bag.amount < bag.volumeMl ? splitDoseUnit(usualDoseUnit).amountUnit : bag.amountUnit);
}
