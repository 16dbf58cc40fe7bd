import {useTranslation} from 'react-i18next';
import {HANDLE_LENGTH, handleSchema} from '../../common/community/handle.js';
import {readInput} from '../../common/community/readInput.js';
import {readFields} from '../../common/readFields.js';
import {useApi} from '../api/useApi.js';
import {Notice} from '../components/Notice.js';
import {Screen} from '../components/Screen.js';
import {Text} from '../components/Text.js';
import {TextField} from '../components/TextField.js';
import {useForm} from '../components/useForm.js';
import {useSaveAttempt} from '../components/useSaveAttempt.js';
import {findRole} from '../onboarding/roles.js';
import {useSettings} from '../storage/useSettings.js';
import {SendButton} from './SendButton.js';
import {useSend} from './useSend.js';

export function HandleScreen({route}) {
  const {t} = useTranslation();
  const api = useApi();
  const role = findRole(useSettings().role)?.id;
  const {entry, change, leave} = useForm({handle: route.params?.handle ?? ''});
  const {values, errors} = readFields({handle: readInput(handleSchema, entry.handle)});
  const {send, progress} = useSend(leave);
  const {errorFor, saveButton} = useSaveAttempt(errors, () =>
    send(values.handle, () => api.put('/handle', {...values, role})),
  );
  const refusal = progress.text === values?.handle ? progress.failure : undefined;

  return (
    <Screen footer={<SendButton label={t('common.save')} {...saveButton} isSending={progress.isSending} />}>
      <TextField
        label={t('community.handle.label')}
        hint={t('community.handle.hint', HANDLE_LENGTH)}
        error={errorFor('handle') ?? refusal}
        start={<Text tone="muted">@</Text>}
        value={entry.handle}
        onChangeText={(handle) => change({handle})}
        autoCapitalize="none"
        autoFocus
      />
      <Notice icon="eye-outline" text={t('community.handle.privacy')} />
    </Screen>
  );
}
