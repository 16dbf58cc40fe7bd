import {at} from './timeZones.js';

/** A potassium that she typed at `time`, and that was drawn then unless `drawn` says otherwise. */
export function testPotassium(value, time = '09:00', drawn = time) {
  return {
    id: `k-${value}-${time}`,
    analyteId: 'potassium',
    value,
    decimals: 1,
    unit: 'mEq/L',
    takenAt: at(drawn),
    enteredAt: at(time),
  };
}
