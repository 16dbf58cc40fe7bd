import {useTranslation} from 'react-i18next';
import {isChild} from '../../common/age.js';
import {keepUnitsAttached} from '../../common/formatDose.js';
import {Card} from '../components/Card.js';
import {Section} from '../components/Section.js';
import {Text} from '../components/Text.js';
import {dosingFor} from './drugs.js';

export function DrugGuidance({drugId, age}) {
  const {t} = useTranslation();
  if (!drugId) {
    return null;
  }
  const {guidance, doseSource, bagSource} = dosingFor(drugId, age);
  return (
    <Section title={t(isChild(age) ? 'calculators.guidance.child' : 'calculators.guidance.adult')}>
      <Card>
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
