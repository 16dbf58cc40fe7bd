import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {DateField} from '../components/DateField.js';
import {NumberField} from '../components/NumberField.js';
import {SaveButton} from '../components/SaveButton.js';
import {Screen} from '../components/Screen.js';
import {TextField} from '../components/TextField.js';
import {useForm} from '../components/useForm.js';
import {useRecord} from '../storage/useStores.js';
import {courseEntry, readCourse} from './entries.js';
import {useToday} from './useCredentials.js';
import {useSaveRecord} from './useSaveRecord.js';

export function CourseScreen({route}) {
  const {t} = useTranslation();
  const today = useToday();
  const [id] = useState(() => route.params?.id ?? uuid());
  const course = useRecord('ceEntries', id);
  const {entry, change, leave} = useForm(() => courseEntry(course, today));
  const {errorFor, saveButton} = useSaveRecord('ceEntries', readCourse(entry, id, today), leave);

  const typedField = (name) => ({
    label: t(`credentials.form.${name}`),
    value: entry[name],
    onChangeText: (text) => change({[name]: text}),
    error: errorFor(name),
  });

  return (
    <Screen footer={<SaveButton {...saveButton} />}>
      <TextField {...typedField('title')} />
      <TextField {...typedField('provider')} hint={t('credentials.form.providerHint')} />
      <NumberField {...typedField('hours')} hint={t('credentials.form.hoursHint')} />
      <DateField
        label={t('credentials.form.date')}
        value={entry.date}
        onChange={(date) => change({date})}
        error={errorFor('date')}
      />
    </Screen>
  );
}
