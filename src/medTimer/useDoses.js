import {useMemo} from 'react';
import {useSlotIds} from '../patients/useSlots.js';
import {useRecords} from '../storage/useStores.js';
import {currentDoses, mostUrgentFirst} from './doses.js';

/** The doses of this shift's patients, most urgent first. */
export function useDoses() {
  const doses = useRecords('doses');
  const slotIds = useSlotIds();
  return useMemo(() => mostUrgentFirst(currentDoses(doses, slotIds)), [doses, slotIds]);
}
