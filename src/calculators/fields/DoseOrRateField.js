import {useTranslation} from 'react-i18next';
import {TileChoice} from '../../components/TileChoice.js';
import {SOLVERS} from '../infusionAnswers.js';
import {AmountField} from './AmountField.js';
import {DoseField} from './DoseField.js';

export function SolveForChoice({form, onChange}) {
  const {t} = useTranslation();
  return (
    <TileChoice
      label={t('calculators.reverse.solveFor')}
      options={Object.keys(SOLVERS).map((value) => ({value, label: t(`calculators.reverse.${value}`)}))}
      value={form.solveFor}
      onChange={(solveFor) => onChange({solveFor})}
    />
  );
}

/** Takes the one of the two that the form doesn't solve for. */
export function DoseOrRateField({form: {infusion, solveFor}, onChange}) {
  const {t} = useTranslation();
  const edit = (changes) => onChange({infusion: {...infusion, ...changes}});
  if (solveFor === 'rate') {
    return <DoseField entry={infusion} onChange={edit} />;
  }
  return (
    <AmountField
      label={t('calculators.reverse.pumpRate')}
      unit="mL/h"
      value={infusion.rate}
      onChangeText={(rate) => edit({rate})}
    />
  );
}
