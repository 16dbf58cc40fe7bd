import {act, screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../common/time.js';
import {chooseFromMenu, openApp, relaunch, setAppState, tap} from '../../test/app.js';
import {testDose, testPrn} from '../../test/doses.js';
import {testSlot} from '../../test/patients.js';
import {createPhone} from '../../test/phone.js';
import {at} from '../../test/timeZones.js';
import {give} from '../medTimer/doseEdits.js';

const TWO_DOSES = [testDose(), testDose({drugName: 'heparin', dueAt: at('12:00')})];

function openWithDoses({doses = TWO_DOSES, ...notifications} = {}) {
  const phone = createPhone();
  Object.assign(phone.notifications, notifications);
  return openApp({phone, doses, slots: [testSlot({name: 'Test Patient', room: 'Bay Nine'})]});
}

test('no alarm holds a name, a room or a drug', async () => {
  const {notifications} = await openWithDoses({doses: [testDose(), give(testPrn({reassessMin: 30}), at('10:00'))]});
  expect(notifications.pending()).toHaveLength(3);
  expect(JSON.stringify(notifications.pending())).not.toMatch(/Test Patient|Bay Nine|cefepime|morphine/i);
});

test('a tap on an alarm opens its dose and no other', async () => {
  const {notifications} = await openWithDoses();
  await act(async () => notifications.tap(notifications.pending()[1]));
  expect(await screen.findByText('heparin')).toBeOnTheScreen();
  expect(screen.queryByText('cefepime')).toBeNull();
});

test('an edit touches only the alarm that changed', async () => {
  const {notifications} = await openWithDoses();
  const [first] = notifications.pending();
  const [set, cancel] = ['set', 'cancel'].map((call) => jest.spyOn(notifications, call));
  await tap('Med Timer', 'Mark given: cefepime');
  expect([set.mock.calls, cancel.mock.calls]).toEqual([[], [[first.id]]]);
});

test('deleting a patient silences her doses, and Undo brings them back', async () => {
  const {notifications} = await openWithDoses();
  await tap('Brain Sheets');
  await chooseFromMenu('Actions for Bay Nine · Test Patient', 'Delete');
  expect(notifications.pending()).toHaveLength(0);
  await tap('Undo');
  expect(notifications.pending()).toHaveLength(2);
});

test('alarms that a reboot wiped are set again', async () => {
  const phone = await openWithDoses();
  const before = phone.notifications.pending();
  before.forEach(({id}) => phone.notifications.cancel(id));
  await relaunch(phone);
  expect(phone.notifications.pending()).toEqual(before);
});

test('a launch sets every alarm afresh, since a force-stop leaves dead ones listed', async () => {
  const phone = await openWithDoses();
  const set = jest.spyOn(phone.notifications, 'set');
  await relaunch(phone);
  expect(set).toHaveBeenCalledTimes(2);
});

test('an alarm that the phone is late with is left to ring', async () => {
  const {notifications, clock} = await openWithDoses();
  jest.spyOn(notifications, 'pendingIds').mockResolvedValue(notifications.pending().map(({id}) => id));
  const cancel = jest.spyOn(notifications, 'cancel');
  clock.set(at('11:05'));
  await setAppState('active');
  expect(cancel).not.toHaveBeenCalled();
});

describe("when the vault can't be read at launch", () => {
  async function launchLockedOut() {
    const phone = await openWithDoses();
    jest.spyOn(phone.secrets, 'get').mockRejectedValue(new Error('The keychain is locked'));
    await relaunch(phone);
    return phone;
  }

  test('the dose alarms stay set', async () => {
    expect((await launchLockedOut()).notifications.pending()).toHaveLength(2);
  });

  test('Home says so', async () => {
    await launchLockedOut();
    expect(screen.getByText("Your doses can't be read")).toBeOnTheScreen();
  });
});

test('Home says so when a damaged dose loses its alarm', async () => {
  const phone = await openWithDoses();
  phone.storage.texts.set('vault/doses/dose-c', 'damaged');
  await relaunch(phone);
  expect(screen.getByText('A dose may have lost its alarm')).toBeOnTheScreen();
});

test("with more doses than the phone holds, Home says until when they're set", async () => {
  const doses = Array.from({length: 80}, (_, index) =>
    testDose({id: `${index}`, dueAt: at('11:00') + index * MINUTE_MS}),
  );
  await openWithDoses({doses});
  expect(screen.getByText('Alarms are set until Today 11:36')).toBeOnTheScreen();
});

test('an alarm that the phone refuses is reported until it is set', async () => {
  const phone = createPhone();
  const set = jest.spyOn(phone.notifications, 'set').mockRejectedValue(new Error('Too many alarms'));
  await openApp({phone, slots: [testSlot()], doses: TWO_DOSES});
  set.mockRestore();
  await tap('Set them again');
  expect(phone.notifications.pending()).toHaveLength(2);
  expect(screen.queryByText("Some alarms couldn't be set")).toBeNull();
});

test.each([
  ['off', "Alarms can't ring"],
  ['silent', 'Alarms make no sound'],
  ['inexact', 'Alarms may ring an hour late, or more'],
])('with the permission %s, a banner stands until she fixes it in Settings', async (permission, banner) => {
  await openWithDoses({permission});
  expect(screen.getByText(banner)).toBeOnTheScreen();
  await tap('Open Settings');
  expect(screen.queryByText(banner)).toBeNull();
});

test('allowing exact alarms sets the inexact ones again', async () => {
  const {notifications} = await openWithDoses({permission: 'inexact'});
  const set = jest.spyOn(notifications, 'set');
  await tap('Open Settings');
  expect(set).toHaveBeenCalledTimes(2);
});

test.each([
  [0, []],
  [1, TWO_DOSES],
])('she is asked for permission only once there is something to ring for (%i times)', async (times, doses) => {
  const requestPermission = jest.fn(async () => {});
  await openWithDoses({permission: 'off', requestPermission, doses});
  expect(requestPermission).toHaveBeenCalledTimes(times);
});

test('a test alarm rings, even if she leaves the app and returns', async () => {
  const {notifications, clock} = await openWithDoses({doses: []});
  await tap('Med Timer', 'Alarms', 'Send a test alarm');
  await setAppState('active');
  clock.advance(MINUTE_MS);
  expect(notifications.rung()).toMatchObject([{title: 'Test alarm', isUrgent: true}]);
});
