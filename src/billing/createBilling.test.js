import {act, screen} from '@testing-library/react-native';
import {DAY_MS} from '../../common/time.js';
import {EMAIL, signInPhone} from '../../test/account.js';
import {findControl, openApp, relaunch, setAppState, settle, tap} from '../../test/app.js';
import {createPhone} from '../../test/phone.js';
import {refuse} from '../../test/server/testServer.js';
import {createTestNativeBilling} from '../../test/stores/nativeBilling.js';
import {createBilling} from './createBilling.js';

const UNLOCKED = 'Penlight Pro is unlocked';
const PURCHASES = 'POST /billing/purchases';
const ENDED = {tier: 'free', status: 'expired', periodEnd: 1, trialUsed: true};

function setUp(storeName = 'google') {
  const store = createTestNativeBilling();
  const phone = createPhone({billing: {...createBilling(storeName, store), onChange: jest.fn()}});
  const {server} = phone.network;
  const trial = {tier: 'trial', status: 'trialing', periodEnd: phone.clock.now() + 14 * DAY_MS, trialUsed: true};
  const answerPurchases = (answer) => server.route(PURCHASES, answer, {isOpen: true});
  answerPurchases(({user}) => ({entitlement: {...trial, userId: user?.id}}));

  function signInWith(entitlement) {
    server.route('GET /billing/entitlement', ({user}) => ({
      entitlement: entitlement && {...entitlement, userId: user.id, isFromAccount: true},
    }));
    return signInPhone(phone);
  }

  async function openCalculators() {
    await openApp({phone, paid: false});
    await tap('Calculators');
  }

  return {store, phone, server, trial, answerPurchases, signInWith, openCalculators};
}

async function buy({connection = 'online'} = {}) {
  const setting = setUp();
  await setting.openCalculators();
  setting.phone.network.setConnection(connection);
  await tap('Start free trial');
  return setting;
}

test("the store's plans come annual first, with their trials in days", async () => {
  expect(await setUp().phone.billing.getPlans({})).toEqual([
    {id: 'annual', period: 'year', price: '$39.99', trialDays: 14},
    {id: 'monthly', period: 'month', price: '$4.99', trialDays: 14},
  ]);
});

test('a purchase without an account unlocks once the server has verified it', async () => {
  const {server, store} = await buy();
  expect(server.requestsTo(PURCHASES)[0].body).toEqual({store: 'google', proof: 'signed'});
  expect(store.finish).toHaveBeenCalledWith('purchase');
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});

test.each(['offline', 'portal'])('a purchase is not finished while the connection is %s', async (connection) => {
  const {store} = await buy({connection});
  expect(screen.getByText(/don't buy again/)).toBeOnTheScreen();
  expect(store.finish).not.toHaveBeenCalled();
});

test('an unconfirmed purchase unlocks when the signal returns', async () => {
  const {phone} = await buy({connection: 'offline'});
  phone.network.setConnection('online');
  await settle();
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});

test('an unconfirmed purchase survives the app being killed', async () => {
  const {phone, openCalculators} = await buy({connection: 'offline'});
  screen.unmount();
  phone.network.setConnection('online');
  await openCalculators();
  expect(await findControl('Reverse')).toBeOnTheScreen();
});

test('a purchase that the server refuses unlocks nothing', async () => {
  const {answerPurchases, openCalculators} = setUp();
  answerPurchases(() => refuse(400, 'purchaseRefused'));
  await openCalculators();
  await tap('Start free trial');
  expect(screen.getByText(/isn't confirmed yet/)).toBeOnTheScreen();
});

test('a purchase is sent as hers once she has signed in', async () => {
  const {phone, server, signInWith} = await buy();
  await signInWith(null);
  await relaunch(phone);
  expect(server.requestsTo(PURCHASES).at(-1).user.email).toBe(EMAIL);
});

test('a purchase unlocks even if her session has just ended', async () => {
  const {server, signInWith, openCalculators} = setUp();
  await signInWith(null);
  await openCalculators();
  server.sessions.clear();
  await tap('Start free trial');
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});

test("her second phone gets the account's entitlement, even if its own store fails", async () => {
  const {store, trial, signInWith, openCalculators} = setUp();
  store.getPurchases.mockRejectedValue(new Error('No store'));
  await signInWith(trial);
  await openCalculators();
  expect(await findControl('Reverse')).toBeOnTheScreen();
});

test('a refund is noticed although the store no longer lists the purchase', async () => {
  const {store, answerPurchases} = await buy();
  store.listed = [];
  answerPurchases(() => ({entitlement: ENDED}));
  await setAppState('active');
  expect(await findControl('Subscribe')).toBeOnTheScreen();
});

test('a purchase that is approved while the app is open unlocks it', async () => {
  const {phone, store, openCalculators} = setUp('apple');
  await openCalculators();
  await store.purchase();
  await act(phone.billing.onChange.mock.lastCall[0]);
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});

test('Google Play sells an account that has had its trial the plan without one', async () => {
  const {store, signInWith, openCalculators} = setUp('google');
  await signInWith(ENDED);
  await openCalculators();
  await tap('Subscribe');
  expect(store.purchase).toHaveBeenCalledWith('annual', expect.any(String), false);
});

test('the offer shows a trial that the App Store will give anyway', async () => {
  const [annual] = await setUp('apple').phone.billing.getPlans({known: ENDED});
  expect(annual.trialDays).toBe(14);
});

test('only a tap on Restore may make the store ask her to sign in', async () => {
  const {store, openCalculators} = setUp('apple');
  await openCalculators();
  await store.purchase();
  expect(store.restore).not.toHaveBeenCalled();
  await tap('Restore purchases');
  expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
});
