import {unitNamed} from './labUnits.js';
import {limitsFor, limitsIn} from './limits.js';

// Finer than any lab reports, so that "<70" falls just short of a limit of 70.
const JUST_PAST = 1e-9;

/**
 * The one rule behind every lab flag: 'normal', 'low', 'high', 'critLow' or 'critHigh'.
 * Two answers give no verdict: 'noRange' for a child with no range, and 'unclear' for a "<" or ">" result that could be
 * either normal or not.
 */
export function flagResult(analyte, result, patient) {
  const unit = unitNamed(analyte, result.unit);
  const {range, critical} = limitsFor(analyte, patient);
  const limits = {normal: range && limitsIn(analyte, range, unit), critical: limitsIn(analyte, critical, unit)};
  return result.comparator ? flagOpenEnded(result, limits) : flagValue(result.value, limits);
}

/** A patient's result as `{analyte, lab, flag}`. `isByUnitsLimit` if it is critical by a limit that she entered. */
export function flagLab(analyte, lab, patient) {
  const flag = flagResult(analyte, lab, patient);
  const isByUnitsLimit = isCritical(flag) && Boolean(limitsFor(analyte, patient).critical.isUnitsOwn);
  return {analyte, lab, flag, isByUnitsLimit};
}

export function isCritical(flag) {
  return flag === 'critLow' || flag === 'critHigh';
}

export function isVerdict(flag) {
  return flag !== 'noRange' && flag !== 'unclear';
}

function flagValue(value, {normal, critical}) {
  if (critical.low && !isAbove(value, critical.low)) {
    return 'critLow';
  }
  if (critical.high && !isBelow(value, critical.high)) {
    return 'critHigh';
  }
  if (!normal) {
    return 'noRange';
  }
  if (normal.low && isBelow(value, normal.low)) {
    return 'low';
  }
  return normal.high && isAbove(value, normal.high) ? 'high' : 'normal';
}

/** ">500" gets only a flag that every value over 500 has earned. */
function flagOpenEnded({value, comparator}, limits) {
  const direction = comparator === '>' ? 1 : -1;
  const flagsThatWay = comparator === '>' ? ['high', 'critHigh'] : ['low', 'critLow'];
  const nearest = flagValue(value + direction * JUST_PAST, limits);
  const farthest = flagValue(direction * Infinity, limits);
  return nearest === farthest || nearest === 'noRange' || flagsThatWay.includes(nearest) ? nearest : 'unclear';
}

// A glucose limit of 50 mg/dL is 2.775 mmol/L and is shown as 2.8. Both are "on the limit", so a flag agrees with the
// limit on screen and with the same result in the other unit.
export function isAbove(value, limit) {
  return value > Math.max(limit.exact, limit.rounded);
}

export function isBelow(value, limit) {
  return value < Math.min(limit.exact, limit.rounded);
}
