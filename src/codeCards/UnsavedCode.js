import {useTranslation} from 'react-i18next';
import {useRingWhenDue} from '../alarms/useRingWhenDue.js';
import {Notice} from '../components/Notice.js';
import {codeAlarms} from './codeAlarms.js';

/** Says that the code is only in memory, and rings for it, since the alarm planner sees only what is saved. */
export function UnsavedCode({code, onRetry}) {
  const {t} = useTranslation();
  useRingWhenDue((time) => codeAlarms([code], time));
  return (
    <Notice
      tone="caution"
      {...t('codeCards.unsaved', {returnObjects: true})}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
