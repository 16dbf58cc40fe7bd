import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDate} from '../../common/time.js';
import {DateField} from '../components/DateField.js';
import {SaveButton} from '../components/SaveButton.js';
import {Screen} from '../components/Screen.js';
import {useSnackbar} from '../components/Snackbar.js';
import {Text} from '../components/Text.js';
import {useForm} from '../components/useForm.js';
import {useStores} from '../storage/useStores.js';
import {readRenewal, renewalEntry} from './entries.js';
import {isLicense} from './expiry.js';
import {useToday} from './useCredentials.js';
import {useSaveRecord} from './useSaveRecord.js';
import {credentialName} from './wording.js';

export function RenewalScreen({route}) {
  const {kind, id} = route.params;
  const {t} = useTranslation();
  const today = useToday();
  const store = useStores()[kind];
  const showSnackbar = useSnackbar();
  // As it was when the form opened, so that a second tap on Save can't renew it twice.
  const [credential] = useState(() => store.get(id));
  const name = credentialName(credential, t);
  const {entry, change, leave} = useForm(() => renewalEntry(credential, today));
  const {errorFor, saveButton} = useSaveRecord(kind, readRenewal(entry, credential, today), () => {
    showSnackbar(t('credentials.renewedNamed', {name}), {onUndo: () => store.put(credential)});
    leave();
  });

  return (
    <Screen footer={<SaveButton {...saveButton} />}>
      <Text variant="title">{name}</Text>
      {isLicense(credential) && (
        <DateField
          label={t('credentials.form.renewedOn')}
          hint={t('credentials.form.countsAfter')}
          value={entry.renewedOn}
          onChange={(renewedOn) => change({renewedOn})}
          error={errorFor('renewedOn')}
        />
      )}
      <DateField
        label={t('credentials.form.newExpiry')}
        hint={t('credentials.form.oldExpiry', {date: formatDate(credential.expiresOn)})}
        value={entry.expiresOn}
        onChange={(expiresOn) => change({expiresOn})}
        error={errorFor('expiresOn')}
      />
    </Screen>
  );
}
