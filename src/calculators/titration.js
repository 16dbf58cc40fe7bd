import Big from 'big.js';
import {formatNumber} from '../../common/formatDose.js';
import {infusionRate} from './formulas.js';

const MAX_ROWS = 200;

/** `rows` of {dose, rateMlPerH} from `start` by `step`. The last row is `max`, even if the step to it is shorter. */
export function titrationTable({start, step, max, ...infusion}) {
  const refusal = [start, step, max].map((dose) => infusionRate({...infusion, dose})).find((rate) => rate.error);
  if (refusal) {
    return refusal;
  }
  if (max < start) {
    return {error: 'calculators.errors.maxBelowStart', field: 'max'};
  }
  const rowCount = new Big(max).minus(start).div(step).round(0, Big.roundUp).toNumber() + 1;
  if (rowCount > MAX_ROWS) {
    return {
      error: 'calculators.errors.tooManyRows',
      field: 'step',
      rowCount: formatNumber(rowCount),
      maxRows: MAX_ROWS,
    };
  }
  const rows = Array.from({length: rowCount}, (_, index) => {
    const dose = Math.min(new Big(step).times(index).plus(start).toNumber(), max);
    return {dose, rateMlPerH: infusionRate({...infusion, dose}).value};
  });
  return {rows};
}
