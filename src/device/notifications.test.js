import notifee, {AlarmType, EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification.js';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger.js';
import {createNotifications} from './notifications.js';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification.js'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid.js'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationIOS.js'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger.js'),
  __esModule: true,
  default: {},
}));

const OPENS = {screen: 'Doses', params: {doseIds: ['1']}};
const ALARM = {
  id: 'dose:1',
  at: Date.UTC(2100, 0),
  title: 'Due',
  body: 'Tap',
  channelName: 'Doses',
  isUrgent: true,
  opens: OPENS,
};
const PRESS = {type: EventType.PRESS, detail: {notification: {id: ALARM.id, data: {opens: JSON.stringify(OPENS)}}}};

function phoneWith({authorizationStatus = 1, alarm = 1, sound = 1, channel = null, initial = null} = {}) {
  Object.assign(notifee, {
    getNotificationSettings: async () => ({authorizationStatus, android: {alarm}, ios: {sound}}),
    getInitialNotification: async () => initial,
    getChannel: async () => channel,
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  });
  return createNotifications();
}

/** What the library's own checks make of the alarm. */
async function setOn(notifications) {
  await notifications.set(ALARM);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return {...validateNotification(notification), ...validateTrigger(trigger)};
}

test.each([
  [{}, 'granted'],
  [{authorizationStatus: 0}, 'off'],
  [{channel: {blocked: true}}, 'off'],
  [{channel: {importance: 2}}, 'silent'],
  [{sound: 0}, 'silent'],
  [{alarm: 0}, 'inexact'],
])('the settings %j read as %s', async (settings, permission) => {
  expect(await phoneWith(settings).readPermission()).toBe(permission);
});

test('an alarm has a sound on both phones', async () => {
  const {ios} = await setOn(phoneWith());
  expect([ios.sound, notifee.createChannel.mock.lastCall[0].sound]).toEqual(['default', 'default']);
});

test('a dose is set as an alarm clock', async () => {
  expect((await setOn(phoneWith())).alarmManager.type).toBe(AlarmType.SET_ALARM_CLOCK);
});

test('with exact alarms denied, a dose is still set', async () => {
  expect((await setOn(phoneWith({alarm: 0}))).alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('a tap that starts the app is heard once, though it comes by every route', async () => {
  const listener = jest.fn();
  const notifications = phoneWith({initial: PRESS.detail});
  await notifee.onBackgroundEvent.mock.lastCall[0](PRESS);
  notifications.onTap(listener);
  await notifee.onForegroundEvent.mock.lastCall[0](PRESS);
  expect(listener.mock.calls).toEqual([[OPENS]]);
});
