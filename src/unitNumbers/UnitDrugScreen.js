import {useTranslation} from 'react-i18next';
import {formatAmount} from '../../common/formatDose.js';
import {drugRecordId} from '../../common/unitNumbers.js';
import {limitIn} from '../calculators/doseLimit.js';
import {DrugGuidance} from '../calculators/DrugGuidance.js';
import {dosingFor, findDrug} from '../calculators/drugs.js';
import {DoseUnitField} from '../calculators/fields/DoseUnitField.js';
import {EMPTY_BAG} from '../calculators/infusionEntry.js';
import {Notice} from '../components/Notice.js';
import {NumberField} from '../components/NumberField.js';
import {SaveButton} from '../components/SaveButton.js';
import {Screen} from '../components/Screen.js';
import {useSnackbar} from '../components/Snackbar.js';
import {Text} from '../components/Text.js';
import {useForm} from '../components/useForm.js';
import {useSaveAttempt} from '../components/useSaveAttempt.js';
import {useRecord, useStores} from '../storage/useStores.js';
import {drugEntry, readDrug, readMaximum} from './drugEntry.js';
import {hasOwnNumbers} from './listings.js';
import {ResetButton} from './ResetButton.js';
import {UnitBagsField} from './UnitBagsField.js';

const BLANK = {bags: [], limit: null};

export function UnitDrugScreen({route}) {
  const {t} = useTranslation();
  const drug = findDrug(route.params.drugId);
  const recordId = drugRecordId(drug.id);
  const record = useRecord('unitNumbers', recordId);
  const {unitNumbers} = useStores();
  const showSnackbar = useSnackbar();
  const {entry, change, leave} = useForm(() => drugEntry(drug, record));
  const {values, errors} = readDrug(entry, drug);
  const {errorFor, saveButton} = useSaveAttempt(errors, save);
  const ours = drug.adult.limit;
  const hers = readMaximum(entry, drug).value;
  const limit = ours && formatAmount(ours.dose, ours.doseUnit);

  async function save() {
    if (await unitNumbers.merge(recordId, values)) {
      showSnackbar(t('unitNumbers.saved', {name: drug.name}));
      leave();
    }
  }

  return (
    <Screen footer={<SaveButton {...saveButton} />}>
      <Text variant="heading">{drug.name}</Text>
      <UnitBagsField drug={drug} entry={entry} error={errorFor('bags')} onChange={change} />
      <DoseUnitField
        usualUnits={drug.adult.doseUnits}
        doseUnit={entry.doseUnit}
        contents={EMPTY_BAG}
        onChange={(doseUnit) => change({doseUnit})}
      />
      <NumberField
        label={t('unitNumbers.drug.maximum')}
        hint={t(ours ? 'unitNumbers.drug.maximumHint' : 'unitNumbers.drug.noMaximumHint', {limit})}
        error={errorFor('limit')}
        unit={entry.doseUnit}
        value={entry.maximum}
        onChangeText={(maximum) => change({maximum})}
      />
      {ours && hers && hers.dose > limitIn(hers.doseUnit, ours, null).value && (
        <Notice tone="caution" text={t('unitNumbers.drug.aboveOurs', {limit})} />
      )}
      {hasOwnNumbers(record) && <ResetButton recordId={recordId} blank={BLANK} name={drug.name} onReset={leave} />}
      <DrugGuidance dosing={dosingFor(drug.id, null)} />
    </Screen>
  );
}
