import {formatAmount, formatStrength} from '../../common/formatDose.js';

/** A bag as its label reads, "4 mg in 250 mL", with its strength as the `detail`. A bare strength has no detail. */
export function bagLabel(bag, t) {
  if (bag.volumeMl === 1) {
    return {label: formatAmount(bag.amount, `${bag.amountUnit}/mL`)};
  }
  const contents = {amount: formatAmount(bag.amount, bag.amountUnit), volume: formatAmount(bag.volumeMl, 'mL')};
  return {label: t('calculators.bag.contents', contents), detail: formatStrength(bag)};
}
