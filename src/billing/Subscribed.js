import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {accessEndsAt} from '../../common/entitlement.js';
import {formatDate} from '../../common/time.js';
import {MessageScreen} from '../components/MessageScreen.js';
import {useEntitlement} from './useAccess.js';

export function Subscribed() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const dates = {periodEnd: formatDate(entitlement.periodEnd), accessEnd: formatDate(accessEndsAt(entitlement))};

  return (
    <MessageScreen
      icon="lock-open-check-outline"
      title={t('billing.subscribed.title')}
      text={t(`billing.subscribed.${entitlement.status}`, dates)}
      action={{label: t('billing.subscribed.continue'), onPress: navigation.goBack}}
    />
  );
}
