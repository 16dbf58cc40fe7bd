import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

// Android freezes a channel's sound and importance when it is made, so changing either takes a new id.
const URGENT = {
  channelId: 'timers-1',
  importance: AndroidImportance.HIGH,
  category: AndroidCategory.ALARM,
  interruptionLevel: 'timeSensitive',
};
const ROUTINE = {
  channelId: 'renewals-1',
  importance: AndroidImportance.DEFAULT,
  category: AndroidCategory.REMINDER,
  interruptionLevel: 'active',
};

async function readPermission() {
  const {authorizationStatus, android, ios} = await notifee.getNotificationSettings();
  const channel = await notifee.getChannel(URGENT.channelId);
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED || channel?.blocked) {
    return 'off';
  }
  if (ios.sound === IOSNotificationSetting.DISABLED || channel?.importance < AndroidImportance.DEFAULT) {
    return 'silent';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

async function setAlarm({id, at, title, body, opens, isUrgent, channelName}) {
  const {channelId, importance, category, interruptionLevel} = isUrgent ? URGENT : ROUTINE;
  // Asked for an exact alarm that isn't allowed, the library sets nothing and says nothing.
  const {android} = await notifee.getNotificationSettings();
  const isExact = isUrgent && android.alarm !== AndroidNotificationSetting.DISABLED;

  await notifee.createChannel({id: channelId, name: channelName, importance, sound: 'default'});
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: {opens: JSON.stringify(opens)},
      android: {channelId, category, sound: 'default', smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      ios: {sound: 'default', interruptionLevel},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // Doze holds every type but the alarm clock to one in nine minutes.
      alarmManager: {type: isExact ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

function openSettings(permission) {
  if (Platform.OS === 'ios') {
    return Linking.openSettings();
  }
  return permission === 'inexact' ? notifee.openAlarmPermissionSettings() : notifee.openNotificationSettings();
}

/** A tap comes by any of three routes, sometimes by two, and maybe before the app is there to hear it. */
function listenForTaps() {
  let listener = null;
  let lastId = null;
  let unheard = null;

  function deliver() {
    if (listener && unheard) {
      listener(JSON.parse(unheard.data.opens));
      unheard = null;
    }
  }

  function onPress(notification) {
    if (notification && notification.id !== lastId) {
      lastId = notification.id;
      unheard = notification;
      deliver();
    }
  }

  async function onEvent({type, detail}) {
    if (type === EventType.PRESS) {
      onPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return function onTap(newListener) {
    listener = newListener;
    deliver();
    notifee.getInitialNotification().then((initial) => onPress(initial?.notification));
    return () => {
      listener = null;
    };
  };
}

/** Call it from the entry file: Android runs that, and no component, for an event in the background. */
export function createNotifications() {
  return {
    /** Resolves to 'granted', 'off', 'silent' or, on Android, 'inexact'. */
    readPermission,
    requestPermission: () => notifee.requestPermission(),
    openSettings,
    pendingIds: () => notifee.getTriggerNotificationIds(),
    /** Replaces any alarm with the same id. */
    set: setAlarm,
    cancel: (id) => notifee.cancelTriggerNotification(id),
    onTap: listenForTaps(),
  };
}
