import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MessageScreen} from '../components/MessageScreen.js';
import {useHasAccess} from './useAccess.js';

function Locked() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageScreen
      icon="lock-outline"
      title={t('billing.locked.title')}
      text={t('billing.locked.text')}
      action={{label: t('billing.locked.seePlans'), onPress: () => navigation.navigate('Paywall')}}
    />
  );
}

export function PaidGate({children}) {
  return useHasAccess() ? children : <Locked />;
}
