import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSession} from '../api/useSession.js';
import {Notice} from '../components/Notice.js';

/** How she hears of a 401 on a call that she didn't make. */
export function AccountBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    useSession().isExpired && (
      <Notice
        tone="action"
        icon="account-alert-outline"
        title={t('account.expired.title')}
        text={t('account.expired.text')}
        action={{label: t('account.expired.signIn'), onPress: () => navigation.navigate('SignIn')}}
      />
    )
  );
}
