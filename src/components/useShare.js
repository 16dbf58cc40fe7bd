import {useTranslation} from 'react-i18next';
import {useServices} from '../services/useServices.js';
import {useSnackbar} from './Snackbar.js';

/** `shareText({name, extension, mimeType, text})` and `sharePdf({name, html})`, which tell her if they fail. */
export function useShare() {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const showSnackbar = useSnackbar();
  const sayFailed = () => showSnackbar(t('sharing.failed'));

  return {
    shareText: (file) => sharing.shareText(file).catch(sayFailed),
    sharePdf: (page) => sharing.sharePdf(page).catch(sayFailed),
  };
}
