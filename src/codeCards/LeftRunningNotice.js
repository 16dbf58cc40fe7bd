import {useTranslation} from 'react-i18next';
import {HOUR_MS, MINUTE_MS} from '../../common/time.js';
import {dayAndTime} from '../components/dayAndTime.js';
import {Notice} from '../components/Notice.js';
import {useNow} from '../services/useNow.js';
import {lastActiveAt} from './code.js';

/** A code that she forgot to end would give the next patient the last one's weight and clocks. */
export function LeftRunningNotice({code, onStartOver}) {
  const {t} = useTranslation();
  const now = useNow(MINUTE_MS);
  if (now - lastActiveAt(code) < HOUR_MS) {
    return null;
  }
  return (
    <Notice
      tone="caution"
      title={t('codeCards.leftRunning.title')}
      text={t('codeCards.leftRunning.text', {time: dayAndTime(code.startedAt, now, t)})}
      action={{label: t('codeCards.leftRunning.startOver'), onPress: onStartOver}}
    />
  );
}
