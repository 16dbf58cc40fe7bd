import {accessEndsAt, GRACE_MS} from '../../common/entitlement.js';

function hadAccessAfter(time, entitlement) {
  return (
    Boolean(entitlement?.periodEnd) && time < Math.max(entitlement.periodEnd + GRACE_MS, accessEndsAt(entitlement))
  );
}

/** The free Med Timer makes bare slots. One counts as a sheet only if she has had access since it was made. */
export function isSheet(slot, entitlement) {
  return !slot.isBare || hadAccessAfter(slot.createdAt, entitlement);
}
