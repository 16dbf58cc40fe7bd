import {useTranslation} from 'react-i18next';
import {Notice} from '../components/Notice.js';

// The paywall gives way as soon as she has access, so "restored" shows here only for a subscription that has ended.
const NOTICES = {
  cancelled: {tone: 'muted'},
  pending: {tone: 'action', icon: 'clock-outline'},
  restored: {tone: 'muted'},
  nothingToRestore: {tone: 'muted'},
  notSaved: {tone: 'caution'},
  failed: {tone: 'caution', canRetry: true},
  timedOut: {tone: 'caution', canRetry: true},
};

/** Says why a purchase or a restore unlocked nothing. */
export function CheckoutNotice({action, outcome, onRetry}) {
  const {t} = useTranslation();
  const notice = NOTICES[outcome];
  if (!notice) {
    return null;
  }
  return (
    <Notice
      tone={notice.tone}
      icon={notice.icon}
      text={t(`billing.outcome.${outcome}`, {context: action})}
      action={notice.canRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}
