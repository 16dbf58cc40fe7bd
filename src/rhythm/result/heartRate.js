import {HEART_RATES} from '../../../common/rhythm/analyze.js';
import {parseNumber} from '../../../common/typedNumber.js';

export function readHeartRate(text) {
  const number = parseNumber(text);
  if (number.error) {
    return number;
  }
  const heartRate = number.value;
  const isShowable = Number.isInteger(heartRate) && heartRate >= HEART_RATES.min && heartRate <= HEART_RATES.max;
  return isShowable ? {heartRate} : {error: 'rhythm.monitor.outOfRange', ...HEART_RATES};
}
