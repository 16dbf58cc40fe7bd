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
import {MessageScreen} from '../../components/MessageScreen.js';
import {Screen} from '../../components/Screen.js';
import {useLeaveGuard} from '../../components/useLeaveGuard.js';
import {useSlot} from '../../patients/useSlots.js';
import {useSettings} from '../../storage/useSettings.js';
import {useStores} from '../../storage/useStores.js';
import {dripForm, dripFromAnswer, withDrip} from './drips.js';

function DripForm({slot, drip}) {
  const {t} = useTranslation();
  const {slots} = useStores();
  const {weightUnit} = useSettings();
  const [id] = useState(() => drip?.id ?? uuid());
  const [openedForm] = useState(() => dripForm(drip, slot, weightUnit));
  const [form, setForm] = useState(openedForm);
  const leave = useLeaveGuard(form !== openedForm);
  const edit = (changes) => setForm((current) => ({...current, ...changes}));
  const answer =
    form.infusion.drugName === '' ? {error: 'drips.noDrug'} : rateAnswer(form.infusion, form.weight, slot.age);

  async function save() {
    const saved = dripFromAnswer(id, form.infusion, answer);
    if (await slots.update(slot.id, (current) => withDrip(current, saved))) {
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
      <InfusionFields form={form} slot={slot} onChange={edit} />
      <DoseField entry={form.infusion} onChange={(infusion) => edit({infusion})} />
      <AnswerDetails answer={answer} />
      <DrugGuidance drugId={form.infusion.drugId} age={slot.age} />
    </Screen>
  );
}

export function SheetDripScreen({route}) {
  const {t} = useTranslation();
  const {slotId, dripId} = route.params;
  const slot = useSlot(slotId);
  if (!slot) {
    return <MessageScreen icon="bed-empty" text={t('drips.patientGone')} />;
  }
  return <DripForm key={`${slotId} ${dripId}`} slot={slot} drip={slot.drips.find((drip) => drip.id === dripId)} />;
}
