import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen.js';
import {TileChoice} from '../../components/TileChoice.js';
import {AnswerBar} from '../AnswerBar.js';
import {AnswerDetails} from '../AnswerDetails.js';
import {DrugGuidance} from '../DrugGuidance.js';
import {AmountField} from '../fields/AmountField.js';
import {DoseField} from '../fields/DoseField.js';
import {InfusionFields} from '../fields/InfusionFields.js';
import {doseAnswer, rateAnswer} from '../infusionAnswers.js';

const ANSWERS = {dose: doseAnswer, rate: rateAnswer};

export function ReverseTab({form, slot, top, onChange}) {
  const {t} = useTranslation();
  const {infusion} = form;
  const answer = ANSWERS[form.solveFor](infusion, form.weight, slot?.age, infusion.cap);
  const edit = (changes) => onChange({infusion: {...infusion, ...changes}});

  return (
    <Screen footer={<AnswerBar answer={answer} slot={slot} />}>
      {top}
      <TileChoice
        label={t('calculators.reverse.solveFor')}
        options={Object.keys(ANSWERS).map((value) => ({value, label: t(`calculators.reverse.${value}`)}))}
        value={form.solveFor}
        onChange={(solveFor) => onChange({solveFor})}
      />
      <InfusionFields form={form} slot={slot} onChange={onChange} />
      {form.solveFor === 'dose' ? (
        <AmountField
          label={t('calculators.reverse.pumpRate')}
          unit="mL/h"
          value={infusion.rate}
          onChangeText={(rate) => edit({rate})}
        />
      ) : (
        <DoseField entry={infusion} onChange={edit} />
      )}
      <AmountField
        optional
        label={t('calculators.reverse.cap')}
        hint={t('calculators.reverse.capHint')}
        unit={infusion.doseUnit}
        value={infusion.cap}
        onChangeText={(cap) => edit({cap})}
      />
      <AnswerDetails answer={answer} />
      <DrugGuidance drugId={infusion.drugId} age={slot?.age} />
    </Screen>
  );
}
