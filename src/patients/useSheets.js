import {useEntitlement} from '../billing/useAccess.js';
import {useSelection} from '../storage/useStores.js';
import {isSheet} from './isSheet.js';
import {inReportOrder} from './useSlots.js';

function sheetsAmong(slotsById, entitlement) {
  return inReportOrder(slotsById).filter((slot) => isSheet(slot, entitlement));
}

/** Her patients, less those that only the free Med Timer knows. */
export function useSheets() {
  const entitlement = useEntitlement();
  return useSelection('slots', (slotsById) => sheetsAmong(slotsById, entitlement));
}

/** Their ids, which an edit to a sheet leaves as they are. */
export function useSheetIds() {
  const entitlement = useEntitlement();
  return useSelection('slots', (slotsById) => sheetsAmong(slotsById, entitlement).map(({id}) => id));
}
