import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import {LICENSE_TYPES, MOST_CYCLE_YEARS, MOST_SUFFIX_LENGTH} from '../../common/credentialLimits.js';
import {DateField} from '../components/DateField.js';
import {Notice} from '../components/Notice.js';
import {NumberField} from '../components/NumberField.js';
import {SaveButton} from '../components/SaveButton.js';
import {Screen} from '../components/Screen.js';
import {TextField} from '../components/TextField.js';
import {TileChoice} from '../components/TileChoice.js';
import {useForm} from '../components/useForm.js';
import {useSettings} from '../storage/useSettings.js';
import {useRecord} from '../storage/useStores.js';
import {licenseEntry, readLicense, renewedOnOf, withSuggestion} from './licenseEntry.js';
import {StateField} from './StateField.js';
import {suggestionFor} from './states.js';
import {useToday} from './useCredentials.js';
import {useSaveRecord} from './useSaveRecord.js';

const CYCLE_YEARS = Array.from({length: MOST_CYCLE_YEARS}, (_, index) => index + 1);

function CycleFields({entry, today, onChange, errorFor}) {
  const {t} = useTranslation();
  const hasSuggestion = suggestionFor(entry.state, entry.type).ceHours !== null;
  return (
    <>
      {entry.state !== null && (
        <Notice text={hasSuggestion ? t('credentials.form.suggested') : t('credentials.form.notSuggested')} />
      )}
      <TileChoice
        label={t('credentials.form.cycle')}
        options={CYCLE_YEARS.map((count) => ({value: count, label: t('credentials.form.years', {count})}))}
        value={entry.cycleYears}
        onChange={(cycleYears) => onChange({cycleYears})}
        error={errorFor('cycleYears')}
      />
      <NumberField
        label={t('credentials.form.requiredHours')}
        value={entry.hours}
        onChangeText={(hours) => onChange({hours})}
        error={errorFor('ceRequiredHours')}
      />
      <DateField
        label={t('credentials.form.lastRenewed')}
        hint={t('credentials.form.countsAfter')}
        value={renewedOnOf(entry, today)}
        onChange={(renewedOn) => onChange({renewedOn})}
        error={errorFor('renewedOn')}
      />
    </>
  );
}

export function LicenseScreen({route}) {
  const {t} = useTranslation();
  const today = useToday();
  const {role} = useSettings();
  const [id] = useState(() => route.params?.id ?? uuid());
  const license = useRecord('licenses', id);
  const {entry, change, leave} = useForm(() => licenseEntry(license, role));
  const {errorFor, saveButton} = useSaveRecord('licenses', readLicense(entry, license ?? {id}, today), leave);

  function choose({state = entry.state, type = entry.type}) {
    if (state !== entry.state || type !== entry.type) {
      change(withSuggestion({state, type}));
    }
  }

  return (
    <Screen footer={<SaveButton {...saveButton} />}>
      <StateField value={entry.state} onChange={(state) => choose({state})} error={errorFor('state')} />
      <TileChoice
        label={t('credentials.form.type')}
        options={LICENSE_TYPES.map((value) => ({value, label: t(`credentials.types.${value}`)}))}
        value={entry.type}
        onChange={(type) => choose({type})}
      />
      <TextField
        label={t('credentials.form.suffix', {most: MOST_SUFFIX_LENGTH})}
        hint={t('credentials.form.optional')}
        value={entry.numberSuffix}
        onChangeText={(text) => change({numberSuffix: text.trim().slice(-MOST_SUFFIX_LENGTH)})}
        autoCapitalize="characters"
      />
      <DateField
        label={t('credentials.form.expires')}
        value={entry.expiresOn}
        onChange={(expiresOn) => change({expiresOn})}
        error={errorFor('expiresOn')}
      />
      <CycleFields entry={entry} today={today} onChange={change} errorFor={errorFor} />
    </Screen>
  );
}
