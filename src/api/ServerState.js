import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../components/EmptyState.js';
import {Loading} from '../components/Loading.js';
import {Notice} from '../components/Notice.js';

const PROBLEMS = {
  'api.offline': {icon: 'cloud-off-outline', hint: 'api.hints.offline'},
  'api.signedOut': {icon: 'account-outline', hint: 'api.hints.signedOut', label: 'signIn.title', screen: 'SignIn'},
  'api.needsSubscription': {
    icon: 'lock-outline',
    hint: 'api.hints.needsSubscription',
    label: 'billing.locked.seePlans',
    screen: 'Paywall',
  },
};
const OTHER_PROBLEM = {icon: 'cloud-alert-outline', hint: 'api.hints.failed'};

/**
 * Stands in for what the server hasn't given: a spinner, or the `error` with what to do about it.
 * `inline` makes it a notice above content that is already there, and nothing when there is no error.
 */
export function ServerState({error, onRetry, inline}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!error) {
    return inline ? null : <Loading />;
  }

  const {icon, hint, label, screen} = PROBLEMS[error] ?? OTHER_PROBLEM;
  const retry = onRetry && {label: t('common.retry'), onPress: () => onRetry()};
  const action = screen ? {label: t(label), onPress: () => navigation.navigate(screen)} : retry;
  const Message = inline ? Notice : EmptyState;
  return <Message tone="caution" icon={icon} title={t(error)} text={t(hint)} action={action} />;
}
