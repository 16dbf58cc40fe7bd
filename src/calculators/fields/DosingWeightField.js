import {useTranslation} from 'react-i18next';
import {formatWeight} from '../../../common/formatDose.js';
import {readWeight} from '../../../common/weight.js';
import {WeightField} from '../../components/WeightField.js';
import {patientLabel} from '../../patients/patientLabel.js';

function whereFrom(entry, slot, t) {
  if (slot.weightKg === null) {
    return t('calculators.weight.notOnSheet', {patient: patientLabel(slot, t)});
  }
  if (readWeight(entry).weightKg === slot.weightKg) {
    return t('calculators.weight.fromSheet');
  }
  return t('calculators.weight.differsFromSheet', {weight: formatWeight(slot.weightKg)});
}

/** The weight to dose by. It starts as the sheet's, and editing it leaves the sheet alone. */
export function DosingWeightField({entry, slot, ...props}) {
  const {t} = useTranslation();
  return <WeightField entry={entry} age={slot?.age} hint={slot && whereFrom(entry, slot, t)} {...props} />;
}
