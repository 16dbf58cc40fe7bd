import {useTranslation} from 'react-i18next';
import {useServices} from '../services/useServices.js';
import {useSnackbar} from './Snackbar.js';

/** A clipboard can sync to her other devices, so never add a patient's name or room to what is copied. */
export function useCopy() {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const showSnackbar = useSnackbar();

  return async function copy(text) {
    await clipboard.copy(text);
    showSnackbar(t('common.copied'));
  };
}
