import {useTranslation} from 'react-i18next';
import {Column} from '../../components/Layout.js';
import {Text} from '../../components/Text.js';
import {CardLine} from '../../patients/CardLine.js';
import {useSlot} from '../../patients/useSlots.js';

/** The sheet's allergy row, for her to read. Our data can't match a drug against it safely. */
export function AllergyLine({slotId}) {
  const {t} = useTranslation();
  const slot = useSlot(slotId);
  return (
    slot && (
      <Column gap={0}>
        <CardLine slot={slot} rowKey="allergies" />
        <Text variant="small" tone="muted">
          {t('medTimer.form.noAllergyCheck')}
        </Text>
      </Column>
    )
  );
}
