import {useSelection} from '../storage/useStores.js';

/** One patient's doses with those that she has deleted, for a record of what she gave. */
export function useLoggedDosesOf(slotId) {
  return useSelection('doses', (doses) => Object.values(doses).filter((dose) => dose.slotId === slotId));
}
