import {useTranslation} from 'react-i18next';
import {readReport, REASONS} from '../../common/community/report.js';
import {useApi} from '../api/useApi.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {useSnackbar} from '../components/Snackbar.js';
import {Text} from '../components/Text.js';
import {TextField} from '../components/TextField.js';
import {TileChoice} from '../components/TileChoice.js';
import {useForm} from '../components/useForm.js';
import {useSaveAttempt} from '../components/useSaveAttempt.js';
import {SendButton} from './SendButton.js';
import {useSend} from './useSend.js';

export function CommunityReportScreen({route}) {
  const {kind, subjectId, name} = route.params;
  const {t} = useTranslation();
  const api = useApi();
  const showSnackbar = useSnackbar();
  const {entry, change, leave} = useForm({reason: null, note: ''});
  const {values, errors} = readReport(entry);
  const {send, progress} = useSend(() => {
    showSnackbar(t('community.report.sent'));
    leave();
  });
  const {errorFor, saveButton} = useSaveAttempt(errors, () =>
    send(values.note, () => api.post('/reports', {kind, subjectId, ...values})),
  );

  return (
    <Screen footer={<SendButton label={t('community.report.send')} {...saveButton} {...progress} />}>
      <Text variant="title">{name}</Text>
      <TileChoice
        label={t('community.report.reason')}
        error={errorFor('reason')}
        options={REASONS[kind].map((value) => ({value, label: t(`community.report.reasons.${value}`)}))}
        value={entry.reason}
        onChange={(reason) => change({reason})}
      />
      <TextField
        multiline
        label={t('community.report.note')}
        hint={t('community.report.noteHint')}
        error={errorFor('note')}
        value={entry.note}
        onChangeText={(note) => change({note})}
      />
      <Notice text={t('community.report.private')} />
    </Screen>
  );
}
