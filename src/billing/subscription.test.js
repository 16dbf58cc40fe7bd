import {openStores, setUpPhone} from '../../test/phone.js';
import {buyPlan, ENTITLEMENT_ID, refreshEntitlement, restorePurchase} from './subscription.js';

async function setUpSubscriber() {
  const phone = await setUpPhone();
  return {...phone, records: (await openStores(phone)).entitlement};
}

test.each([refreshEntitlement, restorePurchase])(
  '%p erases nothing when the store knows of no purchase',
  async (ask) => {
    const {billing, records} = await setUpSubscriber();
    await ask(billing, records);
    expect(records.get(ENTITLEMENT_ID)).toMatchObject({tier: 'pro', status: 'active'});
  },
);

test('the last known entitlement stays when the store fails', async () => {
  const {billing, records} = await setUpSubscriber();
  billing.setConnection('offline');
  await refreshEntitlement(billing, records);
  expect(records.get(ENTITLEMENT_ID)).toMatchObject({tier: 'pro', status: 'active'});
});

test('an unchanged entitlement is not written again', async () => {
  const {billing, records, storage} = await setUpSubscriber();
  await buyPlan(billing, records, 'annual');
  jest.spyOn(storage, 'setMany');
  await refreshEntitlement(billing, records);
  expect(storage.setMany).not.toHaveBeenCalled();
});

test('a slow refresh does not undo a purchase made meanwhile', async () => {
  const {billing, records} = await setUpSubscriber();
  let answer;
  const refreshing = refreshEntitlement({getEntitlement: () => new Promise((resolve) => (answer = resolve))}, records);
  await buyPlan(billing, records, 'annual');
  answer({tier: 'free', status: 'expired'});
  await refreshing;
  expect(records.get(ENTITLEMENT_ID)).toMatchObject({status: 'trialing'});
});
