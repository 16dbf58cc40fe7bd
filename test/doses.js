import {createDose} from '../src/medTimer/doses.js';
import {at} from './timeZones.js';

/** A dose for Patient A, due once at 11:00. Its id is its drug's initial. */
export function testDose({drugName = 'cefepime', ...fields} = {}) {
  return createDose({
    id: `dose-${drugName[0]}`,
    slotId: 'slot-A',
    drugName,
    dueAt: at('11:00'),
    createdAt: 0,
    ...fields,
  });
}

/** A PRN for Patient A, every 4 hours, not yet given. */
export function testPrn(fields) {
  return testDose({drugName: 'morphine', kind: 'prn', dueAt: null, prnIntervalMin: 240, ...fields});
}
