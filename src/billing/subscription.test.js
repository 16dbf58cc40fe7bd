import {openStores, setUpPhone} from '../../test/phone.js';
import {createSubscription, ENTITLEMENT_ID} from './subscription.js';

const SIGNED_OUT = {isSignedIn: false};
const ENDED = {tier: 'free', status: 'expired', periodEnd: 1};

async function setUpSubscriber(session = SIGNED_OUT, entitlement = {}) {
  const phone = await setUpPhone();
  const records = (await openStores(phone)).entitlement;
  await records.merge(ENTITLEMENT_ID, entitlement);
  const subscription = createSubscription({billing: phone.billing, records, session});
  return {...phone, subscription, known: () => records.get(ENTITLEMENT_ID)};
}

test.each(['refresh', 'restore'])('%s erases nothing when the store knows of no purchase', async (ask) => {
  const {subscription, known} = await setUpSubscriber();
  await subscription[ask]();
  expect(known()).toMatchObject({tier: 'pro', status: 'active'});
});

test('the last known entitlement stays when the store fails', async () => {
  const {billing, subscription, known} = await setUpSubscriber();
  billing.setConnection('offline');
  await subscription.refresh();
  expect(known()).toMatchObject({tier: 'pro', status: 'active'});
});

test('an unchanged entitlement is not written again', async () => {
  const {subscription, storage} = await setUpSubscriber();
  await subscription.buy('annual');
  jest.spyOn(storage, 'setMany');
  await subscription.refresh();
  expect(storage.setMany).not.toHaveBeenCalled();
});

test('a slow refresh does not undo a purchase made meanwhile', async () => {
  const {billing, subscription, known} = await setUpSubscriber(SIGNED_OUT, ENDED);
  let answer;
  billing.getEntitlement = () => new Promise((resolve) => (answer = resolve));
  const refreshing = subscription.refresh();
  await subscription.buy('annual');
  answer(ENDED);
  await refreshing;
  expect(known()).toMatchObject({status: 'active'});
});

test("an account's entitlement leaves the phone when she signs out", async () => {
  const {subscription, known} = await setUpSubscriber(SIGNED_OUT, {userId: 'her', isFromAccount: true});
  await subscription.refresh();
  expect(known()).toBeUndefined();
});

test("the phone's own purchase stays when she signs out", async () => {
  const {subscription, known} = await setUpSubscriber(SIGNED_OUT, {userId: 'her', isFromAccount: false});
  await subscription.refresh();
  expect(known()).toMatchObject({status: 'active'});
});

test("an expired session does not cost her the account's entitlement", async () => {
  const expired = {isSignedIn: false, userId: 'her'};
  const {billing, subscription, known} = await setUpSubscriber(expired, {userId: 'her', isFromAccount: true});
  billing.getEntitlement = async () => ENDED;
  await subscription.refresh();
  expect(known()).toMatchObject({status: 'active'});
});
