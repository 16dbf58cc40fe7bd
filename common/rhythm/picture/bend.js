// A bend says how far one family of grid lines has strayed sideways, `along` its way and `across` from the middle.
// Its nine terms are, in order: tilt, four of curl, and four of perspective.
import {leastSquares} from './leastSquares.js';

const STIFFNESS = [1e-6, 0.01, 0.01, 0.02, 0.02, 0.0005, 0.04, 0.04, 0.08];
const TOLERANCES = [0.2, 0.12, 0.08, 0.05, 0.04];

export function strayAt(bend, along, across) {
  const curl = along * (bend[1] + along * (bend[2] + along * (bend[3] + along * bend[4])));
  const perspective = across * (bend[5] + along * bend[6] + across * (bend[7] + across * bend[8]));
  return along * (bend[0] + curl + perspective);
}

/** How fast each term of `strayAt` grows along a line of this slope. */
function termsOf({along: a, across: c, slope: s}) {
  const curl = [2 * a, 3 * a ** 2, 4 * a ** 3, 5 * a ** 4];
  const perspective = [c + s * a, a * (2 * c + s * a), c * (c + 2 * s * a), c * c * (c + 3 * s * a)];
  return [1, ...curl, ...perspective];
}

function agreement(bend, {terms, value}, tolerance) {
  const miss = terms.reduce((left, term, index) => left - term * bend[index], value);
  return Math.max(0, 1 - (miss / tolerance) ** 2) ** 2;
}

/**
 * Fits a bend to measured slopes, starting from a plain `tilt`. Each round listens less to the slopes that disagree,
 * which come from the trace, the text and the desk. `agreements` says how well each one fits, from 0 to 1.
 */
export function* fitBend(slopes, tilt) {
  const samples = slopes.map((slope) => ({terms: termsOf(slope), value: slope.slope, weight: slope.weight}));
  let bend = STIFFNESS.map((_, index) => (index === 0 ? tilt : 0));
  for (const tolerance of TOLERANCES) {
    const trusted = samples.map((sample) => ({...sample, weight: sample.weight * agreement(bend, sample, tolerance)}));
    const caution = (tolerance / TOLERANCES.at(-1)) ** 2;
    bend = leastSquares(
      trusted.filter(({weight}) => weight > 0.01),
      STIFFNESS.map((pull) => pull * caution),
    );
    yield;
  }
  return {bend, agreements: samples.map((sample) => agreement(bend, sample, 0.06))};
}
