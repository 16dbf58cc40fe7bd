import Big from 'big.js';
import {formatNumber} from '../../common/formatDose.js';
import {checkPositive} from './formulas.js';

const MAX_ROWS = 200;

/** The `doses` of a titration table. The last is `max`, even if the step to it is shorter. */
export function titrationDoses({start, step, max}) {
  const refusal = checkPositive(start, step, max);
  if (refusal) {
    return refusal;
  }
  if (max < start) {
    return {error: 'calculators.errors.maxBelowStart', field: 'max'};
  }
  const exactStart = new Big(start);
  const exactStep = new Big(step);
  const rowCount = new Big(max).minus(exactStart).div(exactStep).round(0, Big.roundUp).toNumber() + 1;
  if (rowCount > MAX_ROWS) {
    return {
      error: 'calculators.errors.tooManyRows',
      field: 'step',
      rowCount: formatNumber(rowCount),
      maxRows: MAX_ROWS,
    };
  }
  const doseAt = (index) => Math.min(exactStep.times(index).plus(exactStart).toNumber(), max);
  return {doses: Array.from({length: rowCount}, (_, index) => doseAt(index))};
}
