import Big from 'big.js';
import {formatAmount, formatDose, formatDrawVolume, formatStrength} from '../../common/formatDose.js';
import {splitDoseUnit} from '../../common/units.js';
import {checkWeight} from '../../common/weight.js';
import {singleDose} from '../calculators/formulas.js';

// A card's dose is {name, amount, toAmount?, unit, min?, max?, bands?, mgPerMl?, how}.

const PER_KG = '/kg';

export function isByWeight(dose) {
  return dose.unit.endsWith(PER_KG);
}

/** "28 J" and "56 J" read "28–56 J". */
function formatRange(values, format) {
  const [low, high = low] = values.map((value) => format(value));
  return low === high ? low : `${low.split(' ')[0]}–${high}`;
}

function totalFor(amount, doseUnit, weightKg) {
  if (splitDoseUnit(doseUnit)) {
    return singleDose({dose: amount, doseUnit, weightKg}).value;
  }
  // Joules and mL of fluid aren't amounts of a drug, so the calculators have no formula for them.
  return new Big(amount).times(doseUnit.endsWith(PER_KG) ? weightKg : 1).toNumber();
}

function boundReached(totals, {min = 0, max = Infinity}) {
  if (totals.some((total) => total > max)) {
    return 'max';
  }
  return totals.some((total) => total < min) ? 'min' : null;
}

/** A dose in words. Without a usable weight, a dose by weight has no `total` or `volume`, and keeps the rest. */
export function workOutDose(dose, weightKg) {
  const {min = 0, max = Infinity} = dose;
  const unit = dose.unit.replace(PER_KG, '');
  const amounts = [dose.amount, dose.toAmount].filter(Boolean);
  const vial = dose.mgPerMl && {amount: dose.mgPerMl, amountUnit: 'mg', volumeMl: 1};
  const asWritten = {
    ordered: formatRange(amounts, (amount) => formatAmount(amount, dose.unit)),
    min: dose.min && formatAmount(min, unit),
    max: dose.max && formatAmount(max, unit),
    strength: vial && formatStrength(vial),
  };
  if (isByWeight(dose) && checkWeight(weightKg).error) {
    return asWritten;
  }

  const band = dose.bands?.findLast(({fromKg}) => weightKg >= fromKg);
  const unbounded = band ? [band.amount] : amounts.map((amount) => totalFor(amount, dose.unit, weightKg));
  const totals = unbounded.map((total) => Math.min(Math.max(total, min), max));
  const volumeOf = (total) => formatDrawVolume(singleDose({dose: total, doseUnit: unit, ...vial}).drawMl);
  return {
    ...asWritten,
    total: formatRange(totals, (total) => formatDose(total, unit)),
    volume: vial && formatRange(totals, volumeOf),
    heldAt: boundReached(unbounded, dose),
    isFromBand: Boolean(band),
  };
}
