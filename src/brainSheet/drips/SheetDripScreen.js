import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {AnswerBar} from '../../calculators/AnswerBar.js';
import {AnswerDetails} from '../../calculators/AnswerDetails.js';
import {DrugGuidance} from '../../calculators/DrugGuidance.js';
import {DoseField} from '../../calculators/fields/DoseField.js';
import {InfusionFields} from '../../calculators/fields/InfusionFields.js';
import {rateAnswer} from '../../calculators/infusionAnswers.js';
import {Button} from '../../components/Button.js';
import {Column, Row} from '../../components/Layout.js';
import {Screen} from '../../components/Screen.js';
import {useForm} from '../../components/useForm.js';
import {useSlot, useUpdateSlot} from '../../patients/useSlots.js';
import {useSettings} from '../../storage/useSettings.js';
import {dripForm, dripFromAnswer, withDrip} from './drips.js';

export function SheetDripScreen({route}) {
  const {t} = useTranslation();
  const {slotId, dripId} = route.params;
  const slot = useSlot(slotId);
  const updateSlot = useUpdateSlot(slotId);
  const {weightUnit} = useSettings();
  const [id] = useState(() => dripId ?? uuid());
  const drip = slot.drips.find((other) => other.id === id);
  const {entry: form, change, leave} = useForm(() => dripForm(drip, slot, weightUnit));
  const answer =
    form.infusion.drugName === '' ? {error: 'drips.noDrug'} : rateAnswer(form.infusion, form.weight, slot.age);

  async function save() {
    const saved = dripFromAnswer(id, form.infusion, answer);
    if (await updateSlot(({drips}) => ({drips: withDrip(drips, saved)}))) {
      leave();
    }
  }

  const footer = (
    <Row>
      <Column fill>
        <AnswerBar answer={answer} slot={slot} />
      </Column>
      <Button label={t('common.save')} disabled={Boolean(answer.error)} onPress={save} />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <InfusionFields form={form} slot={slot} onChange={change} />
      <DoseField entry={form.infusion} onChange={(infusion) => change({infusion})} />
      <AnswerDetails answer={answer} />
      <DrugGuidance drugId={form.infusion.drugId} age={slot.age} />
    </Screen>
  );
}
