import {useTranslation} from 'react-i18next';
import {formatWeight} from '../../common/formatDose.js';
import {Badge} from '../components/Badge.js';
import {Card} from '../components/Card.js';
import {Column, Row} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {isByWeight, workOutDose} from './cardDose.js';

// Any larger, and a small phone parts the dose from its unit.
const MOST_DOSE_SCALE = 1.5;

/** "0.01 mg/kg × 14 kg, max 1 mg" */
function working({total, ordered, min, max, isFromBand}, weightKg, t) {
  const basis = isFromBand ? 'codeCards.dose.byBand' : 'codeCards.dose.byWeight';
  return [
    total && t(basis, {ordered, weight: formatWeight(weightKg)}),
    min && t('codeCards.dose.min', {amount: min}),
    max && t('codeCards.dose.max', {amount: max}),
  ]
    .filter(Boolean)
    .join(', ');
}

export function DoseCard({dose, weightKg}) {
  const {t} = useTranslation();
  const worked = workOutDose(dose, weightKg);
  const {total, ordered, volume, strength, heldAt} = worked;
  const workingLine = isByWeight(dose) ? working(worked, weightKg, t) : '';

  return (
    <Card tone="action" accessible>
      <Column gap={2}>
        <Text variant="strong">{dose.name}</Text>
        <Text variant="result" maxFontSizeMultiplier={MOST_DOSE_SCALE}>
          {total ?? ordered}
        </Text>
        {strength && (
          <Text variant="title">
            {volume ? t('codeCards.dose.draw', {volume, strength}) : t('codeCards.dose.strength', {strength})}
          </Text>
        )}
        <Text>{dose.how}</Text>
        {workingLine !== '' && <Text>{workingLine}</Text>}
      </Column>
      {(heldAt || !total) && (
        <Row>
          <Badge tone="caution" label={total ? t(`codeCards.dose.held.${heldAt}`) : t('codeCards.dose.needsWeight')} />
        </Row>
      )}
    </Card>
  );
}
