import {accessEndsAt} from '../../common/entitlement.js';
import {formatDate} from '../../common/time.js';

/** What happens next to a plan that gives access, and why it doesn't cover her account if it doesn't. */
export function describePlan(t, entitlement) {
  const {status, periodEnd, phoneOnly} = entitlement;
  const dates = {periodEnd: formatDate(periodEnd), accessEnd: formatDate(accessEndsAt(entitlement))};
  const next = t(`billing.subscribed.${status}`, dates);
  return phoneOnly ? `${next}\n\n${t(`billing.phoneOnly.${phoneOnly}`, dates)}` : next;
}
