import {useTranslation} from 'react-i18next';
import {AmountField} from './AmountField.js';

/** Edits the `dose` of an entry that has a `doseUnit`. */
export function DoseField({entry, onChange}) {
  const {t} = useTranslation();
  return (
    <AmountField
      label={t('calculators.dose')}
      unit={entry.doseUnit}
      value={entry.dose}
      onChangeText={(dose) => onChange({...entry, dose})}
    />
  );
}
