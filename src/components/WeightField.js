import {useTranslation} from 'react-i18next';
import {formatWeight} from '../../common/formatDose.js';
import {isOddWeight, readWeight, switchWeightUnit, typedWeightEntry, WEIGHT_UNITS} from '../../common/weight.js';
import {Column} from './Layout.js';
import {Notice} from './Notice.js';
import {NumberWithUnitField} from './NumberWithUnitField.js';
import {useNumberError} from './useNumberError.js';

/** Edits an entry from `weightEntry`. `refusal` is the error of a rule that is stricter than `readWeight`. */
export function WeightField({entry, onChange, age, hint, required, refusal}) {
  const {t} = useTranslation();
  const reading = readWeight(entry);
  const errorProps = useNumberError(entry.text, refusal ?? reading, required);
  const weight = reading.error ? null : formatWeight(reading.weightKg);
  const inKg = weight && entry.unit !== 'kg' && t('calculators.weight.inKg', {weight});

  return (
    <Column>
      <NumberWithUnitField
        label={t('calculators.weight.label')}
        hint={[inKg, hint].filter(Boolean).join(' ') || undefined}
        value={entry.text}
        onChangeText={(text) => onChange(typedWeightEntry(text, entry.unit))}
        units={WEIGHT_UNITS}
        unit={entry.unit}
        onChangeUnit={(unit) => onChange(switchWeightUnit(entry, unit))}
        {...errorProps}
      />
      {weight && !refusal && isOddWeight(reading.weightKg, age) && (
        <Notice tone="caution" text={t(age ? 'calculators.weight.oddForAge' : 'calculators.weight.odd', {weight})} />
      )}
    </Column>
  );
}
