import {shallow} from 'zustand/shallow';

export const ENTITLEMENT_ID = 'current';

async function keep(records, entitlement) {
  const record = {...entitlement, id: ENTITLEMENT_ID};
  return shallow(record, records.get(ENTITLEMENT_ID)) || records.put(record);
}

/** Resolves to 'success', 'cancelled', 'pending' or 'notSaved'. */
export async function buyPlan(billing, records, planId) {
  const {outcome, entitlement} = await billing.purchase(planId);
  if (outcome !== 'success') {
    return outcome;
  }
  return (await keep(records, entitlement)) ? 'success' : 'notSaved';
}

/** Resolves to 'restored', 'nothingToRestore' or 'notSaved'. */
export async function restorePurchase(billing, records) {
  const entitlement = await billing.restore();
  if (!entitlement) {
    return 'nothingToRestore';
  }
  return (await keep(records, entitlement)) ? 'restored' : 'notSaved';
}

/** Catches up with renewals and cancellations. Without an answer, the last known entitlement stays. */
export async function refreshEntitlement(billing, records) {
  const known = records.get(ENTITLEMENT_ID);
  const entitlement = await billing.getEntitlement().catch(() => null);
  // A purchase that landed in the meantime is newer than this answer.
  if (entitlement && records.get(ENTITLEMENT_ID) === known) {
    await keep(records, entitlement);
  }
}
