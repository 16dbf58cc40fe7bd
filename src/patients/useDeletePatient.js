import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../components/Snackbar.js';
import {useStores} from '../storage/useStores.js';
import {patientLabel} from './patientLabel.js';

export function useDeletePatient(slotId) {
  const {t} = useTranslation();
  const {slots} = useStores();
  const showSnackbar = useSnackbar();

  return async function deletePatient() {
    const slot = slots.get(slotId);
    if (slot && (await slots.remove(slotId))) {
      showSnackbar(t('common.deleted', {name: patientLabel(slot, t)}), {onUndo: () => slots.put(slot)});
    }
  };
}
