import {useStore} from 'zustand';
import {useStores} from './useStores.js';

/** Her unit's records by id. A screen that uses them also shows a UnitNumbersNotice, in case they weren't read. */
export function useUnitNumbers() {
  return useStore(useStores().unitNumbers, (state) => state.records);
}
