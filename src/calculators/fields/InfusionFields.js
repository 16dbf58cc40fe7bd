import {useTranslation} from 'react-i18next';
import {splitDoseUnit} from '../../../common/units.js';
import {useConfirm} from '../../components/Confirm.js';
import {UnitNumbersNotice} from '../../components/UnitNumbersNotice.js';
import {EMPTY_INFUSION, hasTyping, withDrug} from '../infusionEntry.js';
import {useDosing} from '../useDosing.js';
import {BagField} from './BagField.js';
import {Chosen} from './Chosen.js';
import {DoseUnitField} from './DoseUnitField.js';
import {DosingWeightField} from './DosingWeightField.js';
import {DrugSearch} from './DrugSearch.js';

/** What every infusion starts from: the weight, drug, bag and dose unit of a form's {weight, infusion}. */
export function InfusionFields({form, slot, isDrugFixed, onChange}) {
  const {t} = useTranslation();
  const {infusion} = form;
  const confirm = useConfirm();
  const dosing = useDosing(infusion.drugId, slot?.age);
  const edit = (changes) => onChange({infusion: {...infusion, ...changes}});

  // One drug's dose must never be read as another's, so it goes with the drug.
  async function changeDrug() {
    if (!hasTyping(infusion) || (await confirm(t('calculators.drug.changeQuestion', {returnObjects: true})))) {
      edit(EMPTY_INFUSION);
    }
  }

  return (
    <>
      <UnitNumbersNotice />
      <DosingWeightField
        entry={form.weight}
        slot={slot}
        required={splitDoseUnit(infusion.doseUnit).perKg}
        onChange={(weight) => onChange({weight})}
      />
      {infusion.drugName === '' ? (
        <DrugSearch onPick={(drug) => edit(withDrug(infusion, drug, slot?.age))} />
      ) : (
        <Chosen
          icon="iv-bag"
          name={infusion.drugName}
          changeLabel={t('calculators.drug.change')}
          onChange={isDrugFixed ? null : changeDrug}
        />
      )}
      <BagField dosing={dosing} bag={infusion.bag} onChange={(bag) => edit({bag})} />
      <DoseUnitField
        usualUnits={dosing.doseUnits}
        doseUnit={infusion.doseUnit}
        contents={infusion.bag}
        onChange={(doseUnit) => edit({doseUnit})}
      />
    </>
  );
}
