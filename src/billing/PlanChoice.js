import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {Card} from '../components/Card.js';
import {Icon} from '../components/Icon.js';
import {Column, Row} from '../components/Layout.js';
import {Loading} from '../components/Loading.js';
import {Notice} from '../components/Notice.js';
import {Text} from '../components/Text.js';

// The stores require the billed price to stand out more than the trial.
function PlanCard({plan, checked, onPress}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Card
      role="radio"
      aria-checked={checked}
      tone={checked ? 'action' : 'plain'}
      style={checked && {borderColor: colors.primary}}
      onPress={onPress}
    >
      <Row gap={12}>
        <Icon name={checked ? 'radiobox-marked' : 'radiobox-blank'} tone={checked ? 'action' : 'muted'} />
        <Column fill gap={0}>
          <Text variant="label" tone="muted">
            {t(`billing.${plan.period}.name`)}
          </Text>
          <Text variant="title">{t(`billing.${plan.period}.price`, plan)}</Text>
        </Column>
      </Row>
    </Card>
  );
}

export function PlanChoice({plans, value, onChange, onRetry}) {
  const {t} = useTranslation();
  if (!plans) {
    return <Loading />;
  }
  if (plans.length === 0) {
    return (
      <Notice
        tone="caution"
        icon="cloud-off-outline"
        title={t('billing.noPlans.title')}
        text={t('billing.noPlans.text')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  return (
    <Column role="radiogroup" aria-label={t('billing.plan')}>
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} checked={plan.id === value.id} onPress={() => onChange(plan)} />
      ))}
    </Column>
  );
}
