import {act, render} from '@testing-library/react-native';
import {MINUTE_MS, SECOND_MS} from '../../common/time.js';
import {EMAIL, signInPhone} from '../../test/account.js';
import {createPhone, setUpPhone} from '../../test/phone.js';
import {refuse} from '../../test/server/testServer.js';
import {testCeEntry} from '../../test/syncedPhone.js';
import {AccountProvider} from '../account/AccountProvider.js';
import {STORED_KINDS} from '../app/storedKinds.js';
import {ServicesContext} from '../services/useServices.js';
import {createDatabase} from '../storage/database.js';
import {DatabaseContext} from '../storage/useStores.js';
import {SyncKeeper} from './SyncKeeper.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The keeper alone, on a signed-in phone whose profile is unsent. */
async function startKeeper(options) {
  const phone = await setUpPhone({...options, phone: await signInPhone(createPhone())});
  const database = createDatabase(phone, STORED_KINDS);
  await database.open();
  render(
    <ServicesContext value={phone}>
      <DatabaseContext value={database}>
        <AccountProvider>
          <SyncKeeper />
        </AccountProvider>
      </DatabaseContext>
    </ServicesContext>,
  );
  return {...database.stores, ...phone.network};
}

test('an edit goes a second after it is made', async () => {
  const {server, ceEntries} = await startKeeper({profile: []});
  await wait(MINUTE_MS);
  await ceEntries.put(testCeEntry('one'));
  await wait(SECOND_MS);
  expect(server.syncedRows(EMAIL)).toHaveLength(1);
});

test('queued edits go when a connection returns', async () => {
  const {server, setConnection} = await startKeeper();
  setConnection('offline');
  await wait(10 * MINUTE_MS);
  setConnection('online');
  await wait(SECOND_MS);
  expect(server.syncedRows(EMAIL)).toHaveLength(1);
});

test('a failing server is tried ever less often', async () => {
  const {server} = await startKeeper();
  server.route('PUT /sync', () => refuse(500));
  await wait(MINUTE_MS);
  expect(server.requests).toHaveLength(5);
});

test('a refused record is not sent over and over', async () => {
  const {server} = await startKeeper();
  server.route('PUT /sync', () => refuse(400));
  await wait(MINUTE_MS);
  expect(server.requestsTo('PUT /sync')).toHaveLength(1);
});

test('a sync paused by a 403 resumes when her entitlement changes', async () => {
  const {server, entitlement} = await startKeeper();
  const claimPurchase = server.route('PUT /sync', () => refuse(403));
  await wait(10 * MINUTE_MS);
  claimPurchase();
  await act(() => entitlement.merge('current', {status: 'trialing'}));
  await wait(SECOND_MS);
  expect(server.syncedRows(EMAIL)).toHaveLength(1);
});

test('with sync off, nothing is sent', async () => {
  const {server} = await startKeeper({thisPhone: [{id: 'syncSwitch', isOn: false}]});
  await wait(10 * MINUTE_MS);
  expect(server.requests).toEqual([]);
});

test('with no subscription, nothing is sent', async () => {
  const {server} = await startKeeper({paid: false});
  await wait(10 * MINUTE_MS);
  expect(server.requests).toEqual([]);
});
