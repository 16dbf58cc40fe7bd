import {useEntitlement} from '../billing/useAccess.js';
import {useSlots} from '../patients/useSlots.js';
import {isSheet} from './isSheet.js';

/** Her patients, less those that only the free Med Timer knows. */
export function useSheets() {
  const entitlement = useEntitlement();
  return useSlots().filter((slot) => isSheet(slot, entitlement));
}
