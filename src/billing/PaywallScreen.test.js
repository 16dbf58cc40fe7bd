import {act, screen} from '@testing-library/react-native';
import {DAY_MS} from '../../common/time.js';
import {findControl, openApp, setAppState, settle, tap} from '../../test/app.js';
import {createPhone} from '../../test/phone.js';
import {CHECKOUT_TIMEOUT_MS} from './useCheckout.js';
import {PLANS_TIMEOUT_MS} from './usePlans.js';

const UNLOCKED = 'Penlight Pro is unlocked';

async function openPaywall(phone = createPhone()) {
  await openApp({phone, paid: false});
  await tap('Calculators');
  return phone;
}

async function phoneWithEndedTrial() {
  const phone = createPhone();
  await phone.billing.purchase('monthly');
  await phone.billing.cancelSubscription();
  phone.clock.advance(15 * DAY_MS);
  return phone;
}

test('the trial notice gives its length and the price after it', async () => {
  await openPaywall();
  await tap('Monthly');
  expect(screen.getByText('14 days free, then $4.99 a month.')).toBeOnTheScreen();
});

test('she buys the plan that she chose', async () => {
  const {billing} = await openPaywall();
  jest.spyOn(billing, 'purchase');
  await tap('Monthly', 'Start free trial');
  expect(billing.purchase.mock.calls).toEqual([['monthly', expect.anything()]]);
});

test('a started trial says when it ends', async () => {
  await openPaywall();
  await tap('Start free trial');
  expect(screen.getByText(/Your free trial runs until Jan 21, 2027/)).toBeOnTheScreen();
});

test('a started trial opens the paid tools', async () => {
  await openPaywall();
  await tap('Start free trial', 'Continue', 'Calculators');
  expect(await findControl('Reverse')).toBeOnTheScreen();
});

test('a second trial is not offered', async () => {
  await openPaywall(await phoneWithEndedTrial());
  expect(screen.getByText('$39.99 a year, starting today.')).toBeOnTheScreen();
  expect(screen.queryByText('Start free trial')).toBeNull();
});

test.each([
  ['cancelled', /You weren't charged/],
  ['pending', /waiting for approval/],
  ['failure', /didn't go through/],
])('the outcome %s is explained, and unlocks nothing', async (outcome, message) => {
  const {billing} = await openPaywall();
  billing.script(outcome);
  await tap('Start free trial');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(UNLOCKED)).toBeNull();
});

test('a failed purchase can be tried again', async () => {
  const {billing} = await openPaywall();
  billing.script('failure');
  await tap('Start free trial', 'Try again');
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});

test('a pending purchase unlocks once it is approved', async () => {
  const {billing} = await openPaywall();
  billing.script('pending');
  await tap('Start free trial');
  await billing.approvePending();
  await setAppState('active');
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});

test('Restore finds a purchase made on another phone', async () => {
  const {billing} = await openPaywall();
  await billing.purchase('annual');
  await tap('Restore purchases');
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});

test('Restore says when there is no purchase', async () => {
  await openPaywall();
  await tap('Restore purchases');
  expect(screen.getByText(/has no Penlight subscription/)).toBeOnTheScreen();
});

test('Restore says when the subscription has ended', async () => {
  await openPaywall(await phoneWithEndedTrial());
  await tap('Restore purchases');
  expect(screen.getByText(/Your earlier subscription has ended/)).toBeOnTheScreen();
});

test('Restore with no signal does not claim that there is no purchase', async () => {
  const {billing} = await openPaywall();
  billing.setConnection('offline');
  await tap('Restore purchases');
  expect(screen.getByText(/Couldn't look up your purchases/)).toBeOnTheScreen();
});

test('plans that failed to load come with a retry', async () => {
  const phone = createPhone();
  phone.billing.setConnection('offline');
  await openPaywall(phone);
  phone.billing.setConnection('online');
  await tap('Try again');
  expect(await findControl('Annual')).toBeChecked();
});

test.each([
  ['Terms of use', /Removing Penlight does not cancel a plan/],
  ['Privacy policy', /no third-party tracking/],
])('%s opens inside the app', async (link, text) => {
  await openPaywall();
  await tap(link);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe('a slow store', () => {
  beforeEach(() => jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']}));
  afterEach(() => jest.useRealTimers());

  function wait(ms) {
    return act(async () => jest.advanceTimersByTime(ms));
  }

  test('plans time out', async () => {
    const phone = createPhone();
    phone.billing.setConnection('stalled');
    await openPaywall(phone);
    await wait(PLANS_TIMEOUT_MS);
    expect(screen.getByText("Couldn't reach the store")).toBeOnTheScreen();
  });

  test('a purchase times out with a retry', async () => {
    const {billing} = await openPaywall();
    billing.setConnection('stalled');
    await tap('Start free trial');
    await wait(CHECKOUT_TIMEOUT_MS);
    billing.setConnection('online');
    await tap('Try again');
    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
  });

  test('a purchase that is confirmed after the timeout still unlocks', async () => {
    const {billing} = await openPaywall();
    const {purchase} = billing;
    billing.purchase = (planId) =>
      new Promise((resolve) => setTimeout(() => resolve(purchase(planId)), 2 * CHECKOUT_TIMEOUT_MS));
    await tap('Start free trial');
    await wait(CHECKOUT_TIMEOUT_MS);
    expect(screen.getByText(/hasn't answered yet/)).toBeOnTheScreen();
    await wait(CHECKOUT_TIMEOUT_MS);
    await settle();
    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
  });
});
