import {GRACE_MS} from '../../common/entitlement.js';

/** The free Med Timer makes bare slots. One counts as a sheet only if she has had access since it was made. */
export function isSheet(slot, entitlement) {
  return !slot.isBare || (Boolean(entitlement?.periodEnd) && slot.createdAt < entitlement.periodEnd + GRACE_MS);
}
