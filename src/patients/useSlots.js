import {useRecord, useSelection, useStores} from '../storage/useStores.js';

// After Z comes AA, so a longer letter is a later one.
export function inReportOrder(slotsById) {
  return Object.values(slotsById).sort((a, b) => a.letter.length - b.letter.length || (a.letter < b.letter ? -1 : 1));
}

/** Undefined once the slot has been deleted. */
export function useSlot(slotId) {
  return useRecord('slots', slotId);
}

export function useSlots() {
  return useSelection('slots', inReportOrder);
}

/** For a list whose cards each follow their own slot, so that an edit redraws one of them. */
export function useSlotIds() {
  return useSelection('slots', (slotsById) => inReportOrder(slotsById).map((slot) => slot.id));
}

/** `updateSlot((slot) => fields)` saves those fields over the slot as it is by then. */
export function useUpdateSlot(slotId) {
  const {slots} = useStores();
  return (fieldsFrom) => slots.update(slotId, (slot) => ({...slot, ...fieldsFrom(slot)}));
}
