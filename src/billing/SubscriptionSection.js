import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Icon} from '../components/Icon.js';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Section} from '../components/Section.js';
import {useSnackbar} from '../components/Snackbar.js';
import {describePlan} from './describePlan.js';
import {useEntitlement, useHasAccess} from './useAccess.js';

const STORE_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

function PlanRow({entitlement}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (useHasAccess()) {
    return <ListRow icon="lock-open-check-outline" title={t('billing.title')} detail={describePlan(t, entitlement)} />;
  }
  return (
    <ListRow
      icon="lock-outline"
      title={t('billing.settings.free')}
      detail={t('billing.settings.upgrade', {context: entitlement?.status})}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

function ManageRow({store}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  return (
    <ListRow
      icon="credit-card-outline"
      title={t('billing.settings.manage')}
      detail={t(`billing.settings.${store}`)}
      end={<Icon name="open-in-new" tone="muted" />}
      onPress={() => Linking.openURL(STORE_PAGES[store]).catch(() => showSnackbar(t('billing.settings.notOpened')))}
    />
  );
}

export function SubscriptionSection() {
  const {t} = useTranslation();
  const entitlement = useEntitlement();
  return (
    <Section title={t('billing.settings.title')}>
      <ListCard>
        <PlanRow entitlement={entitlement} />
        {entitlement?.store in STORE_PAGES && <ManageRow store={entitlement.store} />}
      </ListCard>
    </Section>
  );
}
