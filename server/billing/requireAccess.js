import {hasAccess} from '../../common/entitlement.js';
import {Refusal} from '../http/Refusal.js';
import {withoutLaterTrials} from './accountEntitlement.js';
import {selectPurchasesOf} from './queries.js';

/** Answers 403 unless her account has a subscription. Goes after `requireUser`. */
export function requireAccess({pool, clock}) {
  return async (request, _response, next) => {
    const purchases = withoutLaterTrials(await selectPurchasesOf(pool, request.userId));
    if (!purchases.some((purchase) => hasAccess(purchase, clock.now()))) {
      throw new Refusal(403, 'needsSubscription', 'This needs a Penlight Pro subscription.');
    }
    next();
  };
}
