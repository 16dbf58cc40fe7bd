import {useTranslation} from 'react-i18next';
import {ListCard} from '../components/ListCard.js';
import {ListRow} from '../components/ListRow.js';
import {Section} from '../components/Section.js';
import {useCeExport} from './useCeExport.js';

export function CeExportSection() {
  const {t} = useTranslation();
  const {exportCsv, exportPdf} = useCeExport();
  return (
    <Section title={t('credentials.export.title')}>
      <ListCard>
        <ListRow
          icon="file-pdf-box"
          title={t('credentials.export.pdf')}
          detail={t('credentials.export.pdfDetail')}
          onPress={exportPdf}
        />
        <ListRow
          icon="file-table-outline"
          title={t('credentials.export.csv')}
          detail={t('credentials.export.csvDetail')}
          onPress={exportCsv}
        />
      </ListCard>
    </Section>
  );
}
