import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {HOUR_MS} from '../../common/time.js';
import {dayAndTime} from '../components/dayAndTime.js';
import {Notice} from '../components/Notice.js';
import {useServices} from '../services/useServices.js';
import {useAlarmStatus} from './useAlarmStatus.js';

const LONGEST_SHIFT_MS = 16 * HOUR_MS;

function PermissionNotice({permission, onChanged}) {
  const {t} = useTranslation();
  const {notifications} = useServices();

  // iOS lists an app's notifications in Settings only after the app has asked for them.
  async function turnOn() {
    await notifications.requestPermission();
    const answer = await notifications.readPermission();
    if (answer !== 'granted') {
      await notifications.openSettings(answer);
    }
    await onChanged();
  }

  return (
    <Notice
      tone="caution"
      icon="bell-off-outline"
      {...t(`alarms.permission.${permission}`, {returnObjects: true})}
      action={{label: t('alarms.openSettings'), onPress: turnOn}}
    />
  );
}

/** Stands for as long as an alarm may not ring. Unless `always`, it spares someone who has nothing to ring for. */
export function AlarmBanner({always}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const now = useServices().clock.now();
  const {permission, setUntil, isInUse, hasFailed, areDosesDamaged, areDosesUnread, refresh} = useAlarmStatus();
  const wording = (name, values) => ({tone: 'caution', ...t(`alarms.${name}`, {...values, returnObjects: true})});

  return (
    <>
      {permission !== 'granted' && (always || isInUse) && (
        <PermissionNotice permission={permission} onChanged={refresh} />
      )}
      {hasFailed && permission !== 'off' && (
        <Notice {...wording('failed')} action={{label: t('alarms.setAgain'), onPress: refresh}} />
      )}
      {areDosesDamaged && <Notice {...wording('damaged')} />}
      {areDosesUnread && (
        <Notice {...wording('unread')} action={{label: t('alarms.seeWhy'), onPress: () => navigate('MedTimer')}} />
      )}
      {setUntil.dose !== null && setUntil.dose < now + LONGEST_SHIFT_MS && (
        <Notice {...wording('full', {time: dayAndTime(setUntil.dose, now, t)})} />
      )}
    </>
  );
}
