import {useTranslation} from 'react-i18next';
import {formatDate} from '../../common/time.js';
import {dayAndTime} from '../components/dayAndTime.js';
import {Text} from '../components/Text.js';
import {useServices} from '../services/useServices.js';
import {useAlarmStatus} from './useAlarmStatus.js';

/** Says how far ahead the 'dose' or 'credential' alarms are set, when the phone can't hold them all. */
export function SetUntilNote({kind}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const until = useAlarmStatus((status) => status.setUntil[kind]);
  return (
    until !== null && (
      <Text variant="small" tone="muted">
        {t(`alarms.setUntil.${kind}`, {time: dayAndTime(until, clock.now(), t), date: formatDate(until)})}
      </Text>
    )
  );
}
