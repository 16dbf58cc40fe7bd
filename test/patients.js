import icu from '../json/templates/icu.json' with {type: 'json'};
import {createSlot} from '../src/patients/slots.js';

const START_OF_SHIFT = new Date('2027-01-07T07:00').getTime();

/** An ICU slot whose id is `slot-<letter>`. */
export function testSlot({letter = 'A', ...fields} = {}) {
  return createSlot({id: `slot-${letter}`, letter, template: icu, createdAt: START_OF_SHIFT, ...fields});
}
