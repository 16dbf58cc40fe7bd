import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../components/Snackbar.js';
import {useShare} from '../components/useShare.js';
import {useServices} from '../services/useServices.js';
import {useStores} from '../storage/useStores.js';
import {ceCsv} from './ceCsv.js';
import {cePage} from './cePage.js';
import {dateOf} from './expiry.js';

export function useCeExport() {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {licenses, ceEntries} = useStores();
  const {shareText, sharePdf} = useShare();
  const showSnackbar = useSnackbar();

  async function exportWith(share) {
    const today = dateOf(clock.now());
    if (!ceEntries.isReady() || !licenses.isReady()) {
      showSnackbar(t('storage.unreadable.title'));
    } else if (ceEntries.all().length === 0) {
      showSnackbar(t('credentials.export.empty'));
    } else {
      await share(t('credentials.export.fileName', {today}), {
        licenses: licenses.all(),
        entries: ceEntries.all(),
        today,
      });
    }
  }

  return {
    exportCsv: () =>
      exportWith((name, log) => shareText({name, extension: 'csv', mimeType: 'text/csv', text: ceCsv(log.entries, t)})),
    exportPdf: () => exportWith((name, log) => sharePdf({name, html: cePage(log, t)})),
  };
}
