import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge.js';
import {Button} from '../../components/Button.js';
import {Row} from '../../components/Layout.js';
import {ReportDialog} from './ReportDialog.js';

/** Marks an explanation, or the quiz `question` with that index, as AI-written, and lets her report it. */
export function AiMark({jobId, question}) {
  const {t} = useTranslation();
  const [report, setReport] = useState('none');
  const isSent = report === 'sent';

  return (
    <Row wrap spread>
      <Badge icon="creation-outline" label={t('study.ai.written')} />
      <Button
        kind="text"
        icon={isSent ? 'flag' : 'flag-outline'}
        label={t(isSent ? 'study.report.sent' : 'study.report.open')}
        disabled={isSent}
        onPress={() => setReport('choosing')}
      />
      {report === 'choosing' && (
        <ReportDialog
          jobId={jobId}
          question={question}
          onSent={() => setReport('sent')}
          onCancel={() => setReport('none')}
        />
      )}
    </Row>
  );
}
