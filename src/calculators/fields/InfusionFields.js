import {useTranslation} from 'react-i18next';
import {splitDoseUnit} from '../../../common/units.js';
import {dosingFor} from '../drugs.js';
import {EMPTY_INFUSION, withDrug} from '../infusionEntry.js';
import {BagField} from './BagField.js';
import {Chosen} from './Chosen.js';
import {DoseUnitField} from './DoseUnitField.js';
import {DosingWeightField} from './DosingWeightField.js';
import {DrugSearch} from './DrugSearch.js';

/** What every infusion starts from: the weight, drug, bag and dose unit of a form's {weight, infusion}. */
export function InfusionFields({form, slot, onChange}) {
  const {t} = useTranslation();
  const {infusion} = form;
  const {bags, doseUnits} = dosingFor(infusion.drugId, slot?.age);
  const edit = (changes) => onChange({infusion: {...infusion, ...changes}});

  return (
    <>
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
          onChange={() => edit(EMPTY_INFUSION)}
        />
      )}
      <BagField standardBags={bags} usualDoseUnit={doseUnits[0]} bag={infusion.bag} onChange={(bag) => edit({bag})} />
      <DoseUnitField
        usualUnits={doseUnits}
        doseUnit={infusion.doseUnit}
        contents={infusion.bag}
        onChange={(doseUnit) => edit({doseUnit})}
      />
    </>
  );
}
