import {useMemo} from 'react';
import {useLoggedDosesOf} from '../patients/useLoggedDosesOf.js';
import {useSlotIds} from '../patients/useSlots.js';
import {useRecords} from '../storage/useStores.js';
import {currentDoses, mostUrgentFirst} from './doses.js';

/** The doses of this shift's patients, most urgent first. */
export function useDoses() {
  const doses = useRecords('doses');
  const slotIds = useSlotIds();
  return useMemo(() => mostUrgentFirst(currentDoses(doses, slotIds)), [doses, slotIds]);
}

/** One patient's doses, most urgent first. */
export function useDosesOf(slotId) {
  const doses = useLoggedDosesOf(slotId);
  return useMemo(() => mostUrgentFirst(currentDoses(doses, [slotId])), [doses, slotId]);
}
