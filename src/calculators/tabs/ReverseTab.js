import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen.js';
import {AnswerBar} from '../AnswerBar.js';
import {AnswerDetails} from '../AnswerDetails.js';
import {DrugGuidance} from '../DrugGuidance.js';
import {AmountField} from '../fields/AmountField.js';
import {DoseOrRateField, SolveForChoice} from '../fields/DoseOrRateField.js';
import {InfusionFields} from '../fields/InfusionFields.js';
import {SOLVERS} from '../infusionAnswers.js';
import {SaveAsDrip} from '../SaveAsDrip.js';
import {useDosing} from '../useDosing.js';

export function ReverseTab({form, slot, top, onChange}) {
  const {t} = useTranslation();
  const {infusion} = form;
  const dosing = useDosing(infusion.drugId, slot?.age);
  const answer = SOLVERS[form.solveFor](infusion, form.weight, dosing, infusion.cap);
  const edit = (changes) => onChange({infusion: {...infusion, ...changes}});

  return (
    <Screen footer={<AnswerBar answer={answer} slot={slot} />}>
      {top}
      <SolveForChoice form={form} onChange={onChange} />
      <InfusionFields form={form} slot={slot} onChange={onChange} />
      <DoseOrRateField form={form} onChange={onChange} />
      <AmountField
        optional
        label={t('calculators.reverse.cap')}
        hint={t('calculators.reverse.capHint')}
        unit={infusion.doseUnit}
        value={infusion.cap}
        onChangeText={(cap) => edit({cap})}
      />
      {!answer.error && <SaveAsDrip form={form} solveFor={form.solveFor} slot={slot} />}
      <AnswerDetails answer={answer} />
      <DrugGuidance dosing={dosing} />
    </Screen>
  );
}
