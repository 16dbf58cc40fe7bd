import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../components/Snackbar.js';
import {refusalKey} from './describe.js';

/** `announce(result, doneText)` tells her how a call went, and is true if it worked. */
export function useAnnounce() {
  const {t, i18n} = useTranslation();
  const showSnackbar = useSnackbar();

  return function announce(result, doneText) {
    showSnackbar(result.error ? t(refusalKey(result, i18n)) : doneText);
    return !result.error;
  };
}
