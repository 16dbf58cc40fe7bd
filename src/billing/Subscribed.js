import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MessageScreen} from '../components/MessageScreen.js';
import {describePlan} from './describePlan.js';
import {useEntitlement} from './useAccess.js';

export function Subscribed() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlement();

  return (
    <MessageScreen
      icon="lock-open-check-outline"
      title={t('billing.subscribed.title')}
      text={describePlan(t, entitlement)}
      action={{label: t('billing.subscribed.continue'), onPress: navigation.goBack}}
    />
  );
}
