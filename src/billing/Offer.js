import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {Column} from '../components/Layout.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';
import {CheckoutDialog} from './CheckoutDialog.js';
import {LegalLinks} from './LegalLinks.js';
import {PaidTools} from './PaidTools.js';
import {PlanChoice} from './PlanChoice.js';
import {useCheckout} from './useCheckout.js';
import {usePlans} from './usePlans.js';
import {useSubscription} from './useSubscription.js';

function BuyButton({plan, ...props}) {
  const {t} = useTranslation();
  const wording = plan.trialDays > 0 ? 'billing.withTrial' : 'billing.withoutTrial';
  const price = t(`billing.${plan.period}.price`, plan);
  return (
    <>
      <Text variant="small" align="center">
        {t(`${wording}.terms`, {days: plan.trialDays, price})}
      </Text>
      <Button label={t(`${wording}.buy`)} {...props} />
    </>
  );
}

export function Offer() {
  const {t} = useTranslation();
  const {refresh} = useSubscription();
  const {plans, loadPlans} = usePlans();
  const {action, outcome, buy, restore, dismiss} = useCheckout();
  const [chosenPlan, setChosenPlan] = useState(null);
  const plan = plans?.find(({id}) => id === chosenPlan?.id) ?? plans?.[0];
  const isWaiting = outcome === 'waiting';

  function askStoreAgain() {
    refresh();
    loadPlans();
  }

  const footer = plan && (
    <>
      {outcome === 'cancelled' && <Notice text={t('billing.cancelled')} />}
      <BuyButton plan={plan} loading={isWaiting && action === 'buy'} disabled={isWaiting} onPress={() => buy(plan)} />
    </>
  );

  return (
    <>
      <Screen footer={footer}>
        <Text variant="heading">{t('billing.pitch')}</Text>
        <PlanChoice plans={plans} value={plan} onChange={setChosenPlan} onRetry={askStoreAgain} />
        <PaidTools />
        <Text variant="small" tone="muted">
          {t('billing.renewal')}
        </Text>
        <Column gap={0}>
          <Button
            kind="outlined"
            label={t('billing.restore')}
            loading={isWaiting && action === 'restore'}
            disabled={isWaiting}
            onPress={restore}
          />
          <LegalLinks />
        </Column>
      </Screen>
      <CheckoutDialog
        action={action}
        outcome={outcome}
        onRetry={action === 'buy' ? () => buy(plan) : restore}
        onClose={dismiss}
      />
    </>
  );
}
