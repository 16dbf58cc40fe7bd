import dayjs from 'dayjs';

function periodEndAfter(time, {period, firstChargeAt}) {
  let periodEnd = firstChargeAt;
  while (periodEnd <= time) {
    periodEnd = dayjs(periodEnd).add(1, period).valueOf();
  }
  return periodEnd;
}

/** Where a subscription of the dev store, {id, period, firstChargeAt, canceledAt?}, stands at `now`. */
export function toEntitlement(subscription, now) {
  const {firstChargeAt, canceledAt} = subscription;
  const periodEnd = periodEndAfter(canceledAt ?? now, subscription);
  const tier = now < firstChargeAt ? 'trial' : 'pro';
  const entitlement = {tier, periodEnd, accessUntil: periodEnd, trialUsed: true};

  if (!canceledAt) {
    return {...entitlement, status: tier === 'trial' ? 'trialing' : 'active'};
  }
  return now < periodEnd ? {...entitlement, status: 'canceled'} : {...entitlement, tier: 'free', status: 'expired'};
}
