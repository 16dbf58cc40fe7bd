import {useTranslation} from 'react-i18next';
import {useDeleteWithUndo} from '../components/useDeleteWithUndo.js';
import {useStores} from '../storage/useStores.js';
import {patientLabel} from './patientLabel.js';

export function useDeletePatient(slotId) {
  const {t} = useTranslation();
  const {slots} = useStores();
  const deleteWithUndo = useDeleteWithUndo('slots');

  return async function deletePatient() {
    const slot = slots.get(slotId);
    if (slot) {
      await deleteWithUndo(slot, patientLabel(slot, t));
    }
  };
}
