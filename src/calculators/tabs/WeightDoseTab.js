import {useTranslation} from 'react-i18next';
import {splitDoseUnit} from '../../../common/units.js';
import {Screen} from '../../components/Screen.js';
import {TileChoice} from '../../components/TileChoice.js';
import {AnswerBar} from '../AnswerBar.js';
import {AnswerDetails} from '../AnswerDetails.js';
import {DrugGuidance} from '../DrugGuidance.js';
import {ContentsFields} from '../fields/ContentsFields.js';
import {DoseField} from '../fields/DoseField.js';
import {DoseUnitField} from '../fields/DoseUnitField.js';
import {DosingWeightField} from '../fields/DosingWeightField.js';
import {InfusionFields} from '../fields/InfusionFields.js';
import {rateAnswer} from '../infusionAnswers.js';
import {isEmptyBag} from '../infusionEntry.js';
import {SaveAsDrip} from '../SaveAsDrip.js';
import {singleDoseAnswer} from '../singleDoseAnswer.js';
import {useDosing} from '../useDosing.js';

const SINGLE_DOSE_UNITS = ['mg/kg', 'mcg/kg', 'units/kg', 'mEq/kg'];

function Infusion({form, slot, onChange, children}) {
  const dosing = useDosing(form.infusion.drugId, slot?.age);
  const answer = rateAnswer(form.infusion, form.weight, dosing);
  return (
    <Screen footer={<AnswerBar answer={answer} slot={slot} />}>
      {children}
      <InfusionFields form={form} slot={slot} onChange={onChange} />
      <DoseField entry={form.infusion} onChange={(infusion) => onChange({infusion})} />
      {!answer.error && <SaveAsDrip form={form} solveFor="rate" slot={slot} />}
      <AnswerDetails answer={answer} />
      <DrugGuidance dosing={dosing} />
    </Screen>
  );
}

function SingleDose({form, slot, onChange, children}) {
  const {t} = useTranslation();
  const {doseUnit, vial} = form.singleDose;
  const answer = singleDoseAnswer(form.singleDose, form.weight);
  const caption = answer.draw && t('calculators.weightDose.draw', answer.draw);
  const edit = (changes) => onChange({singleDose: {...form.singleDose, ...changes}});

  return (
    <Screen footer={<AnswerBar answer={answer} slot={slot} caption={caption} />}>
      {children}
      <DosingWeightField
        entry={form.weight}
        slot={slot}
        required={splitDoseUnit(doseUnit).perKg}
        onChange={(weight) => onChange({weight})}
      />
      <DoseUnitField
        usualUnits={SINGLE_DOSE_UNITS}
        doseUnit={doseUnit}
        contents={vial}
        onChange={(unit) => edit({doseUnit: unit})}
      />
      <DoseField entry={form.singleDose} onChange={edit} />
      <ContentsFields
        container="vial"
        contents={vial}
        optional={isEmptyBag(vial)}
        onChange={(contents) => edit({vial: contents})}
      />
      <AnswerDetails answer={answer} />
    </Screen>
  );
}

const FORMS = {infusion: Infusion, singleDose: SingleDose};

export function WeightDoseTab({form, slot, top, onChange}) {
  const {t} = useTranslation();
  const Form = FORMS[form.givenAs];
  return (
    <Form form={form} slot={slot} onChange={onChange}>
      {top}
      <TileChoice
        label={t('calculators.weightDose.givenAs')}
        options={Object.keys(FORMS).map((value) => ({value, label: t(`calculators.weightDose.${value}`)}))}
        value={form.givenAs}
        onChange={(givenAs) => onChange({givenAs})}
      />
    </Form>
  );
}
