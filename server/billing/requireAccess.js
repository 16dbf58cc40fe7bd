import {hasAccess} from '../../common/entitlement.js';
import {Refusal} from '../http/Refusal.js';
import {withoutLaterTrials} from './accountEntitlement.js';
import {selectPurchasesOf} from './queries.js';

export function assertAccess(purchases, now) {
  if (!withoutLaterTrials(purchases).some((purchase) => hasAccess(purchase, now))) {
    throw new Refusal(403, 'needsSubscription', 'This needs a Penlight Pro subscription.');
  }
}

/** Answers 403 unless her account has a subscription. Goes after `requireUser`. */
export function requireAccess({pool, clock}) {
  return async (request, _response, next) => {
    assertAccess(await selectPurchasesOf(pool, request.userId), clock.now());
    next();
  };
}
