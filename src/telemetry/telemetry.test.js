import {PRIVATE_SCREENS, SCREENS as LISTED_SCREENS} from '../../common/telemetryLists.js';
import {openSignedIn} from '../../test/account.js';
import {openApp, relaunch, setAppState, tap} from '../../test/app.js';
import {testSlot} from '../../test/patients.js';
import {SCREENS} from '../app/screens.js';
import {allowedEvents} from './allowlist.js';

const SHARE = 'Share usage and crash reports';

function sentEvents({network}) {
  return network.server.requestsTo('POST /telemetry').flatMap(({body}) => body.events);
}

test('every screen is listed, either as one that an event may name or as private', () => {
  expect([...LISTED_SCREENS, ...PRIVATE_SCREENS].sort()).toEqual(SCREENS.map(({name}) => name).sort());
});

test('leaving the app sends the screens that she saw', async () => {
  const phone = await openApp();
  await tap('Settings');
  await setAppState('background');
  expect(sentEvents(phone)).toContainEqual({event: 'screenViewed', screen: 'Settings', tier: 'pro'});
});

test('a visit to Unionize leaves no trace', async () => {
  const phone = await openApp();
  await setAppState('background');
  const before = sentEvents(phone);
  await tap('Unionize', 'Go back');
  await setAppState('background');
  expect(sentEvents(phone)).toEqual(before);
});

test('a crash in Unionize is not reported', async () => {
  const phone = await openApp();
  await tap('Unionize');
  await phone.crashes.throwUncaught(new TypeError());
  await setAppState('background');
  expect(
    sentEvents(phone)
      .map(({event}) => event)
      .sort(),
  ).toEqual(['appOpened', 'screenViewed']);
});

test('events go without her token', async () => {
  const phone = await openSignedIn();
  await setAppState('background');
  expect(phone.network.server.requestsTo('POST /telemetry').map(({token}) => token)).toStrictEqual([undefined]);
});

test('an event is sent once', async () => {
  const phone = await openApp();
  await setAppState('background');
  await setAppState('background');
  expect(sentEvents(phone).filter(({event}) => event === 'appOpened')).toHaveLength(1);
});

test('a crash on a patient’s sheet reports only the screen and the kind of error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const phone = await openApp({slots: [testSlot({rows: null})]});
  await tap('Brain Sheets', 'Patient A');
  expect(sentEvents(phone)).toContainEqual({event: 'crashed', screen: 'Sheet', errorCode: 'TypeError', tier: 'pro'});
});

test('a crash that ends the app is reported after the next launch', async () => {
  const phone = await openApp();
  phone.network.setConnection('offline');
  await phone.crashes.throwUncaught(new RangeError('Test Patient'));
  await relaunch(phone);
  phone.network.setConnection('online');
  await setAppState('background');
  expect(sentEvents(phone)).toContainEqual({event: 'crashed', screen: 'Home', errorCode: 'RangeError', tier: 'pro'});
});

test('opting out sends nothing, not even what had gathered', async () => {
  const phone = await openApp();
  phone.network.setConnection('offline');
  await setAppState('background');
  phone.network.setConnection('online');
  await tap('Settings', SHARE, 'Go back');
  await setAppState('background');
  expect(sentEvents(phone)).toEqual([]);
});

test('opting out holds after a relaunch', async () => {
  const phone = await openApp();
  await tap('Settings', SHARE);
  await relaunch(phone);
  await setAppState('background');
  expect(sentEvents(phone)).toEqual([]);
});

test('a key or a value that isn’t listed is left out', () => {
  const event = {event: 'crashed', tier: 'pro', screen: 'Room 412', errorCode: 'Test Patient', message: 'Test Patient'};
  expect(allowedEvents([event])).toEqual([{event: 'crashed', tier: 'pro', errorCode: 'other'}]);
});

test('a crash is not crowded out by other events', () => {
  const crash = {event: 'crashed', tier: 'pro', errorCode: 'Error'};
  expect(
    allowedEvents([
      ...Array(50)
        .fill()
        .map(() => ({event: 'appOpened', tier: 'pro'})),
      crash,
    ]),
  ).toContainEqual(crash);
});
