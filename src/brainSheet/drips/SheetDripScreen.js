import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {keepUnitsAttached} from '../../../common/formatDose.js';
import {AnswerBar} from '../../calculators/AnswerBar.js';
import {AnswerDetails} from '../../calculators/AnswerDetails.js';
import {DrugGuidance} from '../../calculators/DrugGuidance.js';
import {DoseOrRateField, SolveForChoice} from '../../calculators/fields/DoseOrRateField.js';
import {InfusionFields} from '../../calculators/fields/InfusionFields.js';
import {SOLVERS} from '../../calculators/infusionAnswers.js';
import {useDosing} from '../../calculators/useDosing.js';
import {Button} from '../../components/Button.js';
import {useConfirm} from '../../components/Confirm.js';
import {Screen} from '../../components/Screen.js';
import {useSnackbar} from '../../components/Snackbar.js';
import {useForm} from '../../components/useForm.js';
import {useSlot} from '../../patients/useSlots.js';
import {useSettings} from '../../storage/useSettings.js';
import {describeSetting} from '../../toChart/dripChanges.js';
import {dripForm, dripFromAnswer} from './drips.js';
import {useDripActions} from './useDripActions.js';

function alreadyRunningQuestion(running, drip, t) {
  return {
    title: t('drips.already.title', {drug: running.drugName}),
    text: t('drips.already.text', {was: describeSetting(running, t), now: describeSetting(drip, t)}),
    confirmLabel: t('drips.already.confirm'),
  };
}

/** Edits the route's `dripId`, or adds a drip. A calculator hands in its `calculation` to start from. */
export function SheetDripScreen({route}) {
  const {t} = useTranslation();
  const {slotId, dripId, calculation} = route.params;
  const slot = useSlot(slotId);
  const {run} = useDripActions(slot);
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const {weightUnit} = useSettings();
  const [id] = useState(() => dripId ?? uuid());
  const edited = slot.drips.find((other) => other.id === id);
  const {entry: form, change, leave} = useForm(() => ({...dripForm(edited, slot, weightUnit), ...calculation}));
  const dosing = useDosing(form.infusion.drugId, slot.age);
  const answer =
    form.infusion.drugName === ''
      ? {error: 'drips.noDrug'}
      : SOLVERS[form.solveFor](form.infusion, form.weight, dosing);

  async function save() {
    const running = edited ? null : slot.drips.find(({drugName}) => drugName === form.infusion.drugName);
    const drip = dripFromAnswer(running?.id ?? id, form.infusion, answer);
    const isWanted = !running || (await confirm(alreadyRunningQuestion(running, drip, t)));
    if (isWanted && (await run(drip))) {
      showSnackbar(t('drips.saved', {name: drip.drugName, setting: keepUnitsAttached(describeSetting(drip, t))}));
      leave();
    }
  }

  // Working an untouched drip out again, from its rounded dose, could move a rate that she read off the pump.
  const isUntouched = JSON.stringify(form) === JSON.stringify(dripForm(edited, slot, weightUnit));
  const footer = (
    <AnswerBar answer={answer} slot={slot}>
      <Button label={t('common.save')} disabled={Boolean(answer.error)} onPress={isUntouched ? leave : save} />
    </AnswerBar>
  );

  return (
    <Screen footer={footer}>
      {/* Another drug in its place would end this one with no stop on record. */}
      <InfusionFields form={form} slot={slot} isDrugFixed={Boolean(dripId)} onChange={change} />
      <SolveForChoice form={form} onChange={change} />
      <DoseOrRateField form={form} onChange={change} />
      <AnswerDetails answer={answer} />
      <DrugGuidance dosing={dosing} />
    </Screen>
  );
}
