import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {Button} from '../components/Button.js';
import {Screen} from '../components/Screen.js';
import {useForm} from '../components/useForm.js';
import {addSlot} from '../patients/slots.js';
import {useServices} from '../services/useServices.js';
import {useRecents} from '../storage/useRecents.js';
import {useStores} from '../storage/useStores.js';
import {detailsEntry, readDetails} from './patientDetails.js';
import {PatientFields} from './PatientFields.js';
import {TemplateChoice} from './templates/TemplateChoice.js';
import {useTemplates} from './templates/useTemplates.js';

export function NewSheetScreen({navigation}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const stores = useStores();
  const templates = useTemplates();
  const [[lastTemplateId], rememberTemplate] = useRecents('templates');
  const [template, setTemplate] = useState(templates.find(({id}) => id === lastTemplateId) ?? templates[0]);
  const [slotId] = useState(uuid);
  const {entry, change, leave} = useForm(detailsEntry);
  const {details} = readDetails(entry);

  async function addPatient() {
    if (await addSlot(stores, {id: slotId, template, createdAt: clock.now(), ...details})) {
      leave(() => navigation.replace('Sheet', {slotId}));
      await rememberTemplate(template.id);
    }
  }

  return (
    <Screen footer={<Button label={t('brainSheet.addPatient')} disabled={!details} onPress={addPatient} />}>
      <TemplateChoice templates={templates} value={template} onChange={setTemplate} />
      <PatientFields entry={entry} onChange={change} />
    </Screen>
  );
}
