import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {REPORT_REASONS} from '../../../common/study/limits.js';
import {useBackgroundApi} from '../../api/useApi.js';
import {Dialog} from '../../components/Dialog.js';
import {TileChoice} from '../../components/TileChoice.js';

export function ReportDialog({jobId, question, onSent, onCancel}) {
  const {t} = useTranslation();
  // Sign-in would open underneath the dialog, so a refusal is shown here.
  const api = useBackgroundApi();
  const [reason, setReason] = useState(REPORT_REASONS[0]);
  const [error, setError] = useState(null);

  async function send() {
    const result = await api.post(`/study/${jobId}/report`, {reason, question});
    if (result.error) {
      setError(result.error);
    } else {
      onSent();
    }
  }

  return (
    <Dialog title={t('study.report.title')} confirmLabel={t('study.report.send')} onConfirm={send} onCancel={onCancel}>
      <TileChoice
        options={REPORT_REASONS.map((value) => ({value, label: t(`study.report.reasons.${value}`)}))}
        value={reason}
        onChange={setReason}
        hint={t('study.report.text')}
        error={error && t(error)}
      />
    </Dialog>
  );
}
