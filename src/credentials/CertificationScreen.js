import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {CERTIFICATION_KINDS} from '../../common/credentialLimits.js';
import {DateField} from '../components/DateField.js';
import {SaveButton} from '../components/SaveButton.js';
import {Screen} from '../components/Screen.js';
import {TextField} from '../components/TextField.js';
import {TileChoice} from '../components/TileChoice.js';
import {useForm} from '../components/useForm.js';
import {useRecord} from '../storage/useStores.js';
import {certificationEntry, readCertification} from './entries.js';
import {useSaveRecord} from './useSaveRecord.js';

export function CertificationScreen({route}) {
  const {t} = useTranslation();
  const [id] = useState(() => route.params?.id ?? uuid());
  const certification = useRecord('certifications', id);
  const {entry, change, leave} = useForm(() => certificationEntry(certification));
  const {errorFor, saveButton} = useSaveRecord('certifications', readCertification(entry, id), leave);

  return (
    <Screen footer={<SaveButton {...saveButton} />}>
      <TileChoice
        label={t('credentials.form.type')}
        options={CERTIFICATION_KINDS.map((value) => ({value, label: t(`credentials.types.${value}`)}))}
        value={entry.kind}
        onChange={(kind) => change({kind})}
      />
      {entry.kind === 'other' && (
        <TextField
          label={t('credentials.form.name')}
          hint={t('credentials.form.nameHint')}
          value={entry.name}
          onChangeText={(name) => change({name})}
          error={errorFor('name')}
        />
      )}
      <DateField
        label={t('credentials.form.expires')}
        hint={t('credentials.form.monthOnly')}
        value={entry.expiresOn}
        onChange={(expiresOn) => change({expiresOn})}
        error={errorFor('expiresOn')}
      />
    </Screen>
  );
}
