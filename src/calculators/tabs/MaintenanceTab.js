import {Screen} from '../../components/Screen.js';
import {AnswerBar} from '../AnswerBar.js';
import {AnswerDetails} from '../AnswerDetails.js';
import {DosingWeightField} from '../fields/DosingWeightField.js';
import {maintenanceAnswer} from '../fluidAnswers.js';

export function MaintenanceTab({form, slot, top, onChange}) {
  const answer = maintenanceAnswer(form.weight, slot?.age);
  return (
    <Screen footer={<AnswerBar answer={answer} slot={slot} />}>
      {top}
      <DosingWeightField
        required
        entry={form.weight}
        slot={slot}
        refusal={answer.error && answer}
        onChange={(weight) => onChange({weight})}
      />
      <AnswerDetails answer={answer} />
    </Screen>
  );
}
