import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button.js';
import {Screen} from '../components/Screen.js';
import {useForm} from '../components/useForm.js';
import {PatientBanner} from '../patients/PatientBanner.js';
import {useSlot, useUpdateSlot} from '../patients/useSlots.js';
import {detailsEntry, readDetails} from './patientDetails.js';
import {PatientFields} from './PatientFields.js';

export function PatientDetailsScreen({route}) {
  const {t} = useTranslation();
  const slot = useSlot(route.params.slotId);
  const updateSlot = useUpdateSlot(slot.id);
  const {entry, change, leave} = useForm(detailsEntry(slot));
  const {details} = readDetails(entry);

  async function save() {
    if (await updateSlot(() => details)) {
      leave();
    }
  }

  return (
    <Screen
      header={<PatientBanner slot={slot} />}
      footer={<Button label={t('common.save')} disabled={!details} onPress={save} />}
    >
      <PatientFields entry={entry} onChange={change} />
    </Screen>
  );
}
