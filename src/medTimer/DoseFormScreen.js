import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import choices from '../../json/medTimer.json' with {type: 'json'};
import medsurg from '../../json/templates/medsurg.json' with {type: 'json'};
import {SaveButton} from '../components/SaveButton.js';
import {Screen} from '../components/Screen.js';
import {useSnackbar} from '../components/Snackbar.js';
import {TitleBar} from '../components/TitleBar.js';
import {useForm} from '../components/useForm.js';
import {useSaveAttempt} from '../components/useSaveAttempt.js';
import {PatientBanner} from '../patients/PatientBanner.js';
import {addSlot} from '../patients/slots.js';
import {useSlot} from '../patients/useSlots.js';
import {useRecord, useStores} from '../storage/useStores.js';
import {changedEntry, doseEntry, orderEntry, readDose} from './doseEntry.js';
import {createDose} from './doses.js';
import {AllergyLine} from './fields/AllergyLine.js';
import {DrugField} from './fields/DrugField.js';
import {DurationField} from './fields/DurationField.js';
import {PatientField} from './fields/PatientField.js';
import {TimingFields} from './fields/TimingFields.js';
import {useMinute} from './useMinute.js';
import {useRecentOrders} from './useRecentOrders.js';

/** Edits the dose `doseId`, or adds one: for the patient `slotId`, or else for one that she chooses. */
export function DoseFormScreen({route}) {
  const {doseId, slotId} = route.params ?? {};
  const {t} = useTranslation();
  const stores = useStores();
  const slot = useSlot(slotId);
  const showSnackbar = useSnackbar();
  const now = useMinute();
  const [, rememberOrder] = useRecentOrders();
  const [newSlotId] = useState(uuid);
  const [newDose] = useState(() => createDose({id: uuid(), drugName: '', slotId, createdAt: now}));
  const original = useRecord('doses', doseId) ?? newDose;
  const {entry, change: setEntry, leave} = useForm(() => doseEntry(original));
  const {dose, errors} = readDose(entry, original, {allDoses: stores.doses.all(), now});
  const {errorFor, saveButton} = useSaveAttempt(errors, save);

  function change(fields) {
    setEntry(changedEntry(entry, fields, {dose: original, now}));
  }

  // It has the med-surg rows, so that it opens as a sheet if she subscribes.
  function addBareSlot() {
    return addSlot(stores, {id: newSlotId, template: medsurg, room: entry.room.trim(), isBare: true, createdAt: now});
  }

  async function save() {
    const hasPatient = dose.slotId !== newSlotId || (await addBareSlot());
    if (hasPatient && (await stores.doses.put(dose))) {
      showSnackbar(t('medTimer.did.save', {name: dose.drugName}));
      leave();
      await rememberOrder(dose);
    }
  }

  return (
    <Screen header={slot && <PatientBanner slot={slot} />} footer={<SaveButton {...saveButton} />}>
      {doseId && <TitleBar title={t('medTimer.edit')} />}
      {!slot && <PatientField entry={entry} newSlotId={newSlotId} onChange={change} error={errorFor('slotId')} />}
      <AllergyLine slotId={entry.slotId} />
      <DrugField
        value={entry.drugName}
        onChange={(drugName) => change({drugName})}
        onPickOrder={(order) => change(orderEntry(order))}
        error={errorFor('drugName')}
      />
      <TimingFields
        entry={entry}
        now={now}
        asksLastGiven={original.administrations.length === 0}
        onChange={change}
        errorFor={errorFor}
      />
      <DurationField
        label={t('medTimer.form.reassess')}
        choices={[null, ...choices.reassessMin]}
        entry={entry.reassess}
        onChange={(reassess) => change({reassess})}
        error={errorFor('reassessMin')}
      />
    </Screen>
  );
}
