import fc from 'fast-check';
import {hasAccess, longestLasting} from './entitlement.js';
import {DAY_MS} from './time.js';

const PERIOD_END = Date.UTC(2027, 1, 1);

function pro(fields) {
  return {tier: 'pro', status: 'active', periodEnd: PERIOD_END, ...fields};
}

function daysAfterPeriodEnd(days) {
  return PERIOD_END + days * DAY_MS;
}

test('someone who has never subscribed has no access', () => {
  expect(hasAccess(undefined, PERIOD_END)).toBe(false);
});

test.each([
  ['trial', 'trialing', true],
  ['pro', 'active', true],
  ['free', 'active', false],
  ['pro', 'expired', false],
])('within its period, tier %s with status %s has access: %s', (tier, status, expected) => {
  expect(hasAccess(pro({tier, status}), daysAfterPeriodEnd(-1))).toBe(expected);
});

test('a renewal that the phone has not heard about is trusted for 3 days', () => {
  const lastHeard = pro({accessUntil: PERIOD_END});
  expect(hasAccess(lastHeard, daysAfterPeriodEnd(3) - 1)).toBe(true);
  expect(hasAccess(lastHeard, daysAfterPeriodEnd(3))).toBe(false);
});

test('a failed payment leaves 3 days of grace', () => {
  expect(hasAccess(pro({status: 'past_due'}), daysAfterPeriodEnd(3) - 1)).toBe(true);
  expect(hasAccess(pro({status: 'past_due'}), daysAfterPeriodEnd(3))).toBe(false);
});

test('grace that the store has already counted is not added again', () => {
  expect(hasAccess(pro({status: 'past_due', accessUntil: PERIOD_END}), PERIOD_END)).toBe(false);
});

test('a canceled plan runs to the end of its period, with no grace', () => {
  expect(hasAccess(pro({status: 'canceled'}), PERIOD_END - 1)).toBe(true);
  expect(hasAccess(pro({status: 'canceled'}), PERIOD_END)).toBe(false);
});

test('access that has ended never comes back by waiting', () => {
  const status = fc.constantFrom('trialing', 'active', 'past_due', 'canceled', 'expired');
  const time = fc.integer({min: daysAfterPeriodEnd(-10), max: daysAfterPeriodEnd(10)});
  fc.assert(
    fc.property(fc.record({status, accessUntil: time}), time, fc.nat(), (fields, now, wait) => {
      fc.pre(!hasAccess(pro(fields), now));
      expect(hasAccess(pro(fields), now + wait)).toBe(false);
    }),
  );
});

test('a running month outlasts a refunded year', () => {
  const refunded = {tier: 'free', status: 'expired', periodEnd: 365 * DAY_MS};
  const running = {tier: 'pro', status: 'active', periodEnd: 30 * DAY_MS};
  expect(longestLasting([refunded, running])).toBe(running);
});
