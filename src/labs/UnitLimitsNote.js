import {useTranslation} from 'react-i18next';
import {Text} from '../components/Text.js';
import {limitsFor} from './limits.js';
import {useAnalytes} from './useAnalytes.js';

/** Names those of a patient's labs that are flagged by her unit's limits. */
export function UnitLimitsNote({slot}) {
  const {t} = useTranslation();
  const analytes = useAnalytes();
  const names = [...new Set(slot.labs.map(({analyteId}) => analytes[analyteId]))]
    .filter((analyte) => limitsFor(analyte, slot).critical?.isUnitsOwn)
    .map((analyte) => analyte.short);
  if (names.length === 0) {
    return null;
  }
  return (
    <Text variant="small" tone="muted">
      {t('labs.limits.unitsOwnFor', {names: names.join(', ')})}
    </Text>
  );
}
