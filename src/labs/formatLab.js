import Big from 'big.js';
import {formatNumber} from '../../common/formatDose.js';
import {limitsIn} from './limits.js';

/** A result as the lab reported it. Unlike a dose, it keeps its trailing zeros: "4.0", "<0.01", "−6". */
export function formatResult({value, decimals, comparator = ''}) {
  const [whole, fraction] = Big(value).abs().toFixed(decimals).split('.');
  const digits = fraction ? `${formatNumber(whole)}.${fraction}` : formatNumber(whole);
  return `${comparator}${value < 0 ? '−' : ''}${digits}`;
}

export function formatResultWithUnit(result) {
  return withUnit(formatResult(result), result.unit);
}

/** "K 6.8 mEq/L" */
export function formatNamedResult(analyte, result) {
  return `${analyte.short} ${formatResultWithUnit(result)}`;
}

/** A normal range, such as "3.5–5.0 mEq/L" or "≤100 pg/mL". */
export function formatRange(analyte, band, unit, t) {
  const {low, high} = formatLimits(analyte, band, unit);
  if (!low || !high) {
    return withUnit(low ? `≥${low}` : `≤${high}`, unit.name);
  }
  // A dash between negative numbers reads as another minus sign.
  return withUnit(band.low < 0 ? t('labs.lowToHigh', {low, high}) : `${low}–${high}`, unit.name);
}

/** Critical limits, such as "≤2.9 or ≥6.0 mEq/L". */
export function formatCritical(analyte, band, unit, t) {
  const {low, high} = formatLimits(analyte, band, unit);
  if (!low || !high) {
    return withUnit(low ? `≤${low}` : `≥${high}`, unit.name);
  }
  return withUnit(t('labs.lowOrHigh', {low, high}), unit.name);
}

function formatLimits(analyte, band, unit) {
  const {low, high} = limitsIn(analyte, band, unit);
  return {low: low && formatLimit(low.rounded, unit), high: high && formatLimit(high.rounded, unit)};
}

function formatLimit(value, unit) {
  const ownDecimals = String(value).split('.')[1]?.length ?? 0;
  return formatResult({value, decimals: Math.max(ownDecimals, unit.decimals)});
}

// pH and INR have no unit.
function withUnit(text, unitName) {
  return unitName ? `${text} ${unitName}` : text;
}
