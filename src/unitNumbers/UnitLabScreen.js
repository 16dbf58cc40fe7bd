import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {labRecordId} from '../../common/unitNumbers.js';
import {Notice} from '../components/Notice.js';
import {NumberField} from '../components/NumberField.js';
import {SaveButton} from '../components/SaveButton.js';
import {Screen} from '../components/Screen.js';
import {Section} from '../components/Section.js';
import {useSnackbar} from '../components/Snackbar.js';
import {Text} from '../components/Text.js';
import {useForm} from '../components/useForm.js';
import {useSaveAttempt} from '../components/useSaveAttempt.js';
import {BUNDLED_ANALYTES} from '../labs/analytes.js';
import {preferredUnit, unitNamed} from '../labs/labUnits.js';
import {LimitsCard} from '../labs/LimitsCard.js';
import {canBeNegative} from '../labs/typedResult.js';
import {useAnalytes} from '../labs/useAnalytes.js';
import {useSettings} from '../storage/useSettings.js';
import {useStores} from '../storage/useStores.js';
import {adultCritical, criticalEntry, readCritical, withRangesNamed} from './criticalEntry.js';
import {labName} from './listings.js';
import {ResetButton} from './ResetButton.js';

export function UnitLabScreen({route}) {
  const {t} = useTranslation();
  const {analyteId, inLabor} = route.params;
  const analyte = useAnalytes()[analyteId];
  const {unitNumbers} = useStores();
  const showSnackbar = useSnackbar();
  const {labUnits} = useSettings();
  const band = adultCritical(analyte, inLabor);
  const [unit] = useState(band?.isUnitsOwn ? unitNamed(analyte, band.unit) : preferredUnit(analyte, labUnits));
  const {entry, change, leave} = useForm(() => criticalEntry(analyte, band, unit));
  const {values, errors} = readCritical(entry, analyte, unit);
  const {errorFor, saveButton} = useSaveAttempt(withRangesNamed(errors, analyte, unit, t), save);
  const recordId = labRecordId(analyteId);
  const field = inLabor ? 'laborCritical' : 'critical';
  const name = labName(analyte, inLabor, t);

  async function save() {
    if (await unitNumbers.merge(recordId, {[field]: {...values, unit: unit.name}})) {
      showSnackbar(t('unitNumbers.saved', {name}));
      leave();
    }
  }

  return (
    <Screen footer={<SaveButton {...saveButton} />}>
      <Text variant="heading">{name}</Text>
      {['low', 'high'].map((side) => (
        <NumberField
          key={side}
          label={t(`unitNumbers.lab.${side}`)}
          hint={t(`unitNumbers.lab.${side}Hint`)}
          error={errorFor(side)}
          unit={unit.name}
          signed={canBeNegative(unit)}
          value={entry[side]}
          onChangeText={(text) => change({[side]: text})}
        />
      ))}
      {analyte.criticalByShiftType && !inLabor && <Notice text={t('unitNumbers.lab.notInLabor')} />}
      {band?.isUnitsOwn && <ResetButton recordId={recordId} blank={{[field]: null}} name={name} onReset={leave} />}
      <Section title={t('unitNumbers.lab.ours')}>
        <LimitsCard analyte={BUNDLED_ANALYTES[analyteId]} patient={{shiftType: inLabor ? 'ld' : null}} unit={unit} />
      </Section>
    </Screen>
  );
}
