import {useMemo} from 'react';
import {useSlotIds} from '../patients/useSlots.js';
import {useRecords, useSelection} from '../storage/useStores.js';
import {currentDoses, mostUrgentFirst} from './doses.js';

/** The doses of this shift's patients, most urgent first. */
export function useDoses() {
  const doses = useRecords('doses');
  const slotIds = useSlotIds();
  return useMemo(() => mostUrgentFirst(currentDoses(doses, slotIds)), [doses, slotIds]);
}

/** One patient's doses with those that she has deleted, for a record of what she gave. */
export function useLoggedDosesOf(slotId) {
  return useSelection('doses', (doses) => Object.values(doses).filter((dose) => dose.slotId === slotId));
}

/** One patient's doses, most urgent first. */
export function useDosesOf(slotId) {
  const doses = useLoggedDosesOf(slotId);
  return useMemo(() => mostUrgentFirst(currentDoses(doses, [slotId])), [doses, slotId]);
}
