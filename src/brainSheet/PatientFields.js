import {useTranslation} from 'react-i18next';
import {AgeField} from '../components/AgeField.js';
import {SexChoice} from '../components/SexChoice.js';
import {TextField} from '../components/TextField.js';

export function PatientFields({entry, onChange}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t('brainSheet.details.room')}
        value={entry.room}
        onChangeText={(room) => onChange({room})}
        autoCapitalize="words"
        maxLength={20}
      />
      <TextField
        label={t('brainSheet.details.name')}
        hint={t('brainSheet.details.privacy')}
        value={entry.name}
        onChangeText={(name) => onChange({name})}
        autoCapitalize="words"
        maxLength={60}
      />
      <AgeField entry={entry.age} onChange={(age) => onChange({age})} />
      <SexChoice value={entry.sex} onChange={(sex) => onChange({sex})} />
    </>
  );
}
