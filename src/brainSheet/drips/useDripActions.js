import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {keepUnitsAttached} from '../../../common/formatDose.js';
import {useSnackbar} from '../../components/Snackbar.js';
import {useUpdateSlot} from '../../patients/useSlots.js';
import {useServices} from '../../services/useServices.js';
import {describeSetting} from './dripChanges.js';
import {eraseDrip, restoreDrip, runDrip, setStep, stopDrip} from './dripEdits.js';

/** What she can do to a patient's drips. Each resolves to whether it was saved. */
export function useDripActions(slot) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const updateSlot = useUpdateSlot(slot.id);
  const showSnackbar = useSnackbar();

  async function saveWithUndo(edit, drip, message) {
    const stamp = {id: uuid(), at: clock.now()};
    const isSaved = await updateSlot((current) => edit(current, drip, stamp));
    if (isSaved) {
      showSnackbar(t(message, {name: drip.drugName, setting: keepUnitsAttached(describeSetting(drip, t))}), {
        onUndo: () => updateSlot((current) => restoreDrip(current, drip, slot)),
      });
    }
    return isSaved;
  }

  return {
    run: (drip) => saveWithUndo(runDrip, drip, 'drips.saved'),
    stop: (drip) => saveWithUndo(stopDrip, drip, 'drips.stopped'),
    erase: (drip) => saveWithUndo(eraseDrip, drip, 'common.removed'),
    saveStep: (drip, step) => updateSlot((current) => setStep(current, drip.id, step)),
  };
}
