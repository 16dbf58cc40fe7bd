import Big from 'big.js';
import {strengthIn} from './units.js';

const DOSE_FIGURES = 3;
const TINY_VALUE_FIGURES = 2;

/** Every digit of a number, with a leading zero, no trailing zero and commas from 1,000. */
export function formatNumber(value) {
  const [whole, fraction] = new Big(value).toFixed().split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** An ordered or typed amount with its unit. It is never rounded. */
export function formatAmount(value, unit) {
  const number = formatNumber(value);
  return `${number} ${number === '1' ? unit.replace('units', 'unit') : unit}`;
}

/** A worked-out dose, to three significant figures, keeping every whole-number digit. */
export function formatDose(value, unit) {
  const exact = new Big(value);
  return formatAmount(exact.gte(100) ? exact.round() : exact.prec(DOSE_FIGURES), unit);
}

export function formatRate(mlPerHour) {
  return formatAmount(roundAboveZero(mlPerHour, mlPerHour < 10 ? 2 : 1), 'mL/h');
}

export function formatDrawVolume(ml) {
  return formatAmount(roundAboveZero(ml, ml < 1 ? 2 : 1), 'mL');
}

export function formatDrops(dropsPerMinute) {
  return formatAmount(roundAboveZero(dropsPerMinute, 0), 'gtt/min');
}

export function formatWeight(weightKg) {
  return formatAmount(roundWeight(weightKg), 'kg');
}

/** Small babies are weighed to the gram. */
export function roundWeight(weight) {
  return new Big(weight).round(weight < 10 ? 3 : 2).toNumber();
}

/** What one mL of a bag or vial holds. */
export function formatStrength(bag, unit = bag.amountUnit) {
  return formatDose(strengthIn(bag, unit), `${unit}/mL`);
}

/** Stops a line from breaking between a number and its unit. */
export function keepUnitsAttached(text) {
  return text.replace(/(\d) (?=[a-z])/g, '$1\u00a0');
}

// Halves round up, and a value above zero never shows as 0.
function roundAboveZero(value, decimals) {
  const exact = new Big(value);
  const rounded = exact.round(decimals);
  return rounded.eq(0) ? exact.prec(TINY_VALUE_FIGURES) : rounded;
}
