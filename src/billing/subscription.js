import {shallow} from 'zustand/shallow';
import {longestLasting} from '../../common/entitlement.js';

export const ENTITLEMENT_ID = 'current';

/** Keeps the phone's entitlement record in step with Billing. `session` is what `useSession` gives. */
export function createSubscription({billing, records, api, session}) {
  const known = () => records.get(ENTITLEMENT_ID);
  const buyer = () => ({api, userId: session.isSignedIn ? session.userId : null, known: known()});

  async function keep(entitlement) {
    const record = {...entitlement, id: ENTITLEMENT_ID};
    // While her session is expired, the server speaks only of this phone's purchase, and not of her account's.
    const isPartial = known()?.isFromAccount && !record.userId;
    const kept = isPartial ? longestLasting([known(), record]) : record;
    return shallow(kept, known()) || records.put(kept);
  }

  /** Resolves to 'success', 'cancelled', 'pending', 'unconfirmed' or 'notSaved'. */
  async function buy(planId) {
    const {outcome, entitlement} = await billing.purchase(planId, buyer());
    if (outcome !== 'success') {
      return outcome;
    }
    return (await keep(entitlement)) ? 'success' : 'notSaved';
  }

  /** Resolves to 'restored', 'nothingToRestore' or 'notSaved'. */
  async function restore() {
    const entitlement = await billing.restore(buyer());
    if (!entitlement) {
      return 'nothingToRestore';
    }
    return (await keep(entitlement)) ? 'restored' : 'notSaved';
  }

  /** Catches up with renewals, cancellations and who is signed in. Without an answer, the last known one stays. */
  async function refresh() {
    if (known()?.isFromAccount && known().userId !== session.userId) {
      await records.remove(ENTITLEMENT_ID);
    }
    const before = known();
    const entitlement = await billing.getEntitlement(buyer()).catch(() => null);
    // A purchase that landed in the meantime is newer than this answer.
    if (entitlement && known() === before) {
      await keep(entitlement);
    }
  }

  return {getPlans: () => billing.getPlans(buyer()), buy, restore, refresh};
}
