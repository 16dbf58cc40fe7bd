import {useTranslation} from 'react-i18next';
import {Column} from '../components/Layout.js';
import {Text} from '../components/Text.js';
import {patientLabel} from '../patients/patientLabel.js';
import {useSlot} from '../patients/useSlots.js';
import {orderSummary} from './orderSummary.js';

/** Which drug, for whom, and how often. */
export function DoseHeading({dose}) {
  const {t} = useTranslation();
  const slot = useSlot(dose.slotId);
  return (
    <Column gap={0}>
      <Text variant="title">{dose.drugName}</Text>
      <Text variant="strong" tone="action">
        {slot ? patientLabel(slot, t) : t('patient.none')}
      </Text>
      <Text variant="small" tone="muted">
        {orderSummary(dose, t)}
      </Text>
    </Column>
  );
}
