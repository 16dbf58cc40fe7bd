import {useUnitNumbers} from '../storage/useUnitNumbers.js';
import {dosingFor} from './drugs.js';

/** Every screen reads a drug's bags and maximum here, so that none misses her unit's. */
export function useDosing(drugId, age) {
  return dosingFor(drugId, age, useUnitNumbers());
}
