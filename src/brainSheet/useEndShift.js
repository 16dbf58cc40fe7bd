import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/Confirm.js';
import {useSnackbar} from '../components/Snackbar.js';
import {useStores} from '../storage/useStores.js';

export function useEndShift() {
  const {t} = useTranslation();
  const {slots, shift} = useStores();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  return async function endShift() {
    const question = {
      title: t('brainSheet.endShiftTitle'),
      text: t('brainSheet.endShiftText', {count: slots.all().length}),
      confirmLabel: t('brainSheet.endShift'),
    };
    // Letters start again at A only once no slot holds one.
    if ((await confirm(question)) && (await slots.clear()) && (await shift.clear())) {
      showSnackbar(t('brainSheet.shiftEnded'));
    }
  };
}
