import {useTranslation} from 'react-i18next';
import {formatAmount, keepUnitsAttached} from '../../common/formatDose.js';
import {Card} from '../components/Card.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';

export function DrugGuidance({dosing}) {
  const {t} = useTranslation();
  const {isListed, isForChild, limit, guidance, doseSource, bagSource} = dosing;
  if (!isListed) {
    return null;
  }
  return (
    <Section title={t(isForChild ? 'calculators.guidance.child' : 'calculators.guidance.adult')}>
      <Card>
        {limit?.kind === 'unit' && (
          <Text variant="strong">
            {keepUnitsAttached(t('calculators.guidance.unitLimit', {limit: formatAmount(limit.dose, limit.doseUnit)}))}
          </Text>
        )}
        <Text>{guidance ? keepUnitsAttached(guidance) : t('calculators.guidance.none')}</Text>
        {doseSource && (
          <Text variant="small" tone="muted">
            {t('calculators.guidance.doseSource', {source: doseSource})}
          </Text>
        )}
        {bagSource && (
          <Text variant="small" tone="muted">
            {t('calculators.guidance.bagSource', {source: bagSource})}
          </Text>
        )}
      </Card>
    </Section>
  );
}
