import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {keepUnitsAttached} from '../../../common/formatDose.js';
import {useConfirm} from '../../components/Confirm.js';
import {useSnackbar} from '../../components/Snackbar.js';
import {useUpdateSlot} from '../../patients/useSlots.js';
import {useServices} from '../../services/useServices.js';
import {describeSetting} from '../../toChart/dripChanges.js';
import {eraseDrip, restoreDrip, runDrip, setStep, stopDrip, takeBackChange} from './dripEdits.js';

/** What she can do to a patient's drips. `run` and `saveStep` resolve to whether they were saved. */
export function useDripActions(slot) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const updateSlot = useUpdateSlot(slot.id);
  const showSnackbar = useSnackbar();
  const confirm = useConfirm();

  function save(edit, drip) {
    const stamp = {id: uuid(), at: clock.now()};
    return updateSlot((current) => edit(current, drip, stamp));
  }

  async function remove(edit, drip, message) {
    if (await save(edit, drip)) {
      showSnackbar(t(message, {name: drip.drugName}), {
        onUndo: () => updateSlot((current) => restoreDrip(current, drip, slot)),
      });
    }
  }

  async function takeBack(drip, change) {
    const [now, was] = [drip, change.was].map((setting) => keepUnitsAttached(describeSetting(setting, t)));
    if (await confirm(t('drips.takeBackQuestion', {drug: drip.drugName, now, was, returnObjects: true}))) {
      await updateSlot((current) => takeBackChange(current, drip, change));
    }
  }

  return {
    // No Undo: it would appear under the thumb that tapped Confirm, and a double tap would take the new rate back.
    run: (drip) => save(runDrip, drip),
    takeBack,
    stop: (drip) => remove(stopDrip, drip, 'drips.stopped'),
    erase: (drip) => remove(eraseDrip, drip, 'common.removed'),
    saveStep: (drip, step) => updateSlot((current) => setStep(current, drip.id, step)),
  };
}
