import {useTranslation} from 'react-i18next';
import {readWeight, weightEntry} from '../../../common/weight.js';
import {Button} from '../../components/Button.js';
import {Screen} from '../../components/Screen.js';
import {useForm} from '../../components/useForm.js';
import {WeightField} from '../../components/WeightField.js';
import {PatientBanner} from '../../patients/PatientBanner.js';
import {useSlot, useUpdateSlot} from '../../patients/useSlots.js';
import {useServices} from '../../services/useServices.js';
import {useSettings} from '../../storage/useSettings.js';
import {withRowEdit} from './rowChanges.js';

export function WeightScreen({route}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {weightUnit} = useSettings();
  const slot = useSlot(route.params.slotId);
  const updateSlot = useUpdateSlot(slot.id);
  const {entry, change, leave} = useForm(weightEntry(slot.weightKg, weightUnit));
  const {weightKg = null, error} = readWeight(entry);
  const canSave = !error || error === 'number.empty';

  async function save() {
    const row = {key: route.params.rowKey, kind: 'weight'};
    if (await updateSlot((current) => withRowEdit(current, row, {weightKg}, clock.now()))) {
      leave();
    }
  }

  return (
    <Screen
      header={<PatientBanner slot={slot} />}
      footer={<Button label={t('common.save')} disabled={!canSave} onPress={save} />}
    >
      <WeightField entry={entry} onChange={change} age={slot.age} />
    </Screen>
  );
}
